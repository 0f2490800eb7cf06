import type { ReactNode } from 'react'

import { type GroupChoice, selectClassChoices, type SubjectChoice, toggleGroup } from '../campus/classChoices'
import type { StackScreenProps } from '../navigation/routeParams'
import { createGroupsWrite } from '../sync/preferenceWrites'
import { useEnqueueWrites, useUpdateSubjectPreference } from '../sync/useEnqueueWrites'
import { useStudentData } from '../sync/UserSessionContext'
import { selectTimetable } from '../timetable/schedule'
import { formatGroup } from '../timetable/slotText'
import { Banner } from '../ui/Banner'
import { Button } from '../ui/Button'
import { EmptyState } from '../ui/EmptyState'
import { ListRow } from '../ui/ListRow'
import { ListScreen } from '../ui/ListScreen'
import { SubjectStripe } from '../ui/SubjectStripe'
import { Text } from '../ui/Text'

type Choice = GroupChoice | SubjectChoice

export function GroupsAndElectivesScreen({ navigation }: StackScreenProps<'GroupsAndElectives'>) {
  const { groups, subjects, hasChosenGroups } = useStudentData(selectClassChoices)
  const enqueueWrites = useEnqueueWrites()
  const updateSubjectPreference = useUpdateSubjectPreference()
  const electives = subjects.filter(({ isElective }) => isElective)
  const hidesEveryGroup = hasChosenGroups && groups.length > 0 && groups.every(({ isSelected }) => !isSelected)

  function saveToggledGroup(name: string): void {
    void enqueueWrites((data, nowMs) => [
      createGroupsWrite(
        data.account,
        selectTimetable(data).id,
        toggleGroup(selectClassChoices(data).groups, name),
        nowMs,
      ),
    ])
  }

  function renderChoice(choice: Choice): ReactNode {
    if ('subject' in choice) {
      const { subject, isHidden } = choice
      return (
        <ListRow
          leading={<SubjectStripe colour={subject.colour} />}
          title={subject.name}
          subtitle={isHidden ? 'Hidden, with no reminders' : (subject.code ?? undefined)}
          selection="checkbox"
          selected={!isHidden}
          onPress={() => void updateSubjectPreference(subject.id, { isHidden: !isHidden })}
        />
      )
    }
    return (
      <ListRow
        icon="people-outline"
        title={formatGroup(choice.name)}
        subtitle={choice.subjectNames.join(', ')}
        selection="checkbox"
        selected={choice.isSelected}
        onPress={() => saveToggledGroup(choice.name)}
      />
    )
  }

  return (
    <ListScreen<Choice>
      title="Groups and electives"
      subtitle="See only the classes you take"
      onBack={navigation.goBack}
      sections={[
        { key: 'groups', title: 'Tick every group you are in', data: groups },
        { key: 'electives', title: "Untick the electives you don't take", data: electives },
        {
          key: 'subjects',
          title: electives.length > 0 ? 'Other subjects' : "Untick the subjects you don't take",
          data: subjects.filter(({ isElective }) => !isElective),
        },
      ]}
      keyExtractor={(choice) => ('subject' in choice ? choice.subject.id : choice.name)}
      renderRow={renderChoice}
      emptyState={
        <EmptyState
          icon="people-outline"
          title="Nothing to choose yet"
          message="Lab groups and electives appear here once your timetable has classes."
        />
      }
      listFooter={
        subjects.length > 0 && (
          <Text variant="caption" tone="muted">
            These choices are yours alone, and never delete anything you marked.
          </Text>
        )
      }
      footer={
        <>
          {hidesEveryGroup && (
            <Banner
              tone="warning"
              icon="eye-off-outline"
              message="With no group ticked, every group's classes are hidden."
            />
          )}
          <Button label="Done" onPress={navigation.goBack} />
        </>
      }
    />
  )
}
