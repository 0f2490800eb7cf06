import { expandRecurringEvent, sync, type VEvent } from 'node-ical'

/** Lists every instance in an iCalendar file as "date start-end summary", with a parser that the app does not use. */
export function expandCalendar(text: string): string[] {
  // The parser repeats a floating time at a fixed offset from UTC, so it is given a zone with no daylight saving.
  const textInUtc = text.replace(/^(?:DTSTART|DTEND|EXDATE):\d{8}T\d{6}(?=\r$)/gm, '$&Z')
  const range = { from: new Date('2000-01-01'), to: new Date('2100-01-01') }
  return Object.values(sync.parseICS(textInUtc))
    .filter((component): component is VEvent => component?.type === 'VEVENT')
    .flatMap((event) => expandRecurringEvent(event, range))
    .map(({ start, end, summary }) => {
      const [startText, endText] = [start.toISOString(), end.toISOString()]
      return `${startText.slice(0, 10)} ${startText.slice(11, 16)}-${endText.slice(11, 16)} ${summary}`
    })
    .sort()
}
