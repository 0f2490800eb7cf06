import { getExportOptions } from '../export/exportOptions'
import { ExportRow } from '../export/ExportRow'
import type { StackScreenProps } from '../navigation/routeParams'
import { useStudentData } from '../sync/UserSessionContext'
import { useToday } from '../time/useClock'
import { Banner } from '../ui/Banner'
import { RowGroup } from '../ui/RowGroup'
import { Screen } from '../ui/Screen'
import { SectionLabel } from '../ui/SectionLabel'

export function ExportScreen({ navigation }: StackScreenProps<'Export'>) {
  const data = useStudentData((studentData) => studentData)
  const { totals, records, calendar } = getExportOptions(data, useToday())

  return (
    <Screen title="Export" subtitle="Made on your phone, even offline" onBack={navigation.goBack}>
      <SectionLabel title="Attendance, for a spreadsheet (CSV)" />
      <RowGroup>
        <ExportRow option={totals} icon="stats-chart-outline" emptyText="Mark a class first" />
        <ExportRow option={records} icon="list-outline" emptyText="Mark a class first" />
      </RowGroup>
      <SectionLabel title="Timetable, for your calendar (.ics)" />
      <RowGroup>
        <ExportRow option={calendar} icon="calendar-outline" emptyText="Your timetable has no classes to come" />
      </RowGroup>
      <Banner
        tone="neutral"
        icon="information-circle-outline"
        message="The calendar file leaves out holidays and cancelled classes. It won't follow later changes, so import it into a calendar of its own that you can replace."
      />
    </Screen>
  )
}
