import { BaselineScreen } from '../../screens/BaselineScreen'
import { CatchUpScreen } from '../../screens/CatchUpScreen'
import { EarlierTermsScreen } from '../../screens/EarlierTermsScreen'
import { SubjectHistoryScreen } from '../../screens/SubjectHistoryScreen'
import type { LocalDate } from '../../time/calendar'

export type AttendanceParams = {
  Baseline: { subjectId: string; defaultDate?: LocalDate }
  CatchUp: { subjectId?: string } | undefined
  EarlierTerms: undefined
  SubjectHistory: { subjectId: string }
}

export const attendanceScreens = {
  Baseline: BaselineScreen,
  CatchUp: CatchUpScreen,
  EarlierTerms: EarlierTermsScreen,
  SubjectHistory: SubjectHistoryScreen,
}
