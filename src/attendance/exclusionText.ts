import type { RecordExclusion } from './recordExclusion'

type ExclusionText = {
  /** Fits a chip. */
  label: string
  explanation: string
}

export function describeExclusion(exclusion: RecordExclusion): ExclusionText {
  switch (exclusion.kind) {
    case 'holiday':
      return {
        label: 'Holiday',
        explanation: `This day is a holiday (${exclusion.holiday.name}). Your mark counts again if the holiday is removed.`,
      }
    case 'cancelledClass':
      return {
        label: 'Called off',
        explanation: 'This class was cancelled in the timetable. Your mark counts again if it is restored.',
      }
    case 'beforeBaseline':
      return {
        label: 'In college record',
        explanation: 'The totals that you entered from your college record already cover this day.',
      }
  }
}
