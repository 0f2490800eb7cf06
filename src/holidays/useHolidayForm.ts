import { revalidateLogic, useForm } from '@tanstack/react-form'
import { useState } from 'react'

import { createHoliday } from '../api/generated/sdk.gen'
import { useServices } from '../services/ServicesContext'
import { useStudentData } from '../sync/UserSessionContext'
import { useServerMutation } from '../sync/useServerMutation'
import type { LocalDate } from '../time/calendar'
import { useToday } from '../time/useClock'
import { selectTimetable } from '../timetable/schedule'
import { createHolidayFormSchema, getDateRange, type HolidayFormValues } from './holidayForm'

export type HolidayForm = ReturnType<typeof useHolidayForm>['form']

export function useHolidayForm(initialValues: { startDate: LocalDate; scope: HolidayFormValues['scope'] }) {
  const { device } = useServices()
  const today = useToday()
  const timetable = useStudentData(selectTimetable)
  const [timetableAtSubmit, setTimetableAtSubmit] = useState(timetable)
  const [defaultValues] = useState<HolidayFormValues>({ ...initialValues, name: '', endDate: null })
  // A retry of the same holiday repeats its id, so that a lost reply does not announce it twice.
  const [idByContent] = useState(() => new Map<string, string>())

  const announcement = useServerMutation((client, values: HolidayFormValues) => {
    const content = { name: values.name.trim(), scope: values.scope, ...getDateRange(values) }
    const contentKey = JSON.stringify(content)
    const id = idByContent.get(contentKey) ?? device.createUuid()
    idByContent.set(contentKey, id)
    return createHoliday({ client, body: { ...content, id, localDate: today } })
  })

  const form = useForm({
    defaultValues,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: createHolidayFormSchema(today) },
    onSubmit({ value }) {
      setTimetableAtSubmit(timetable)
      announcement.mutate(value)
    },
  })

  // The sync that follows the save must not turn the preview into "already a holiday" as the screen closes.
  const previewTimetable = announcement.isPending || announcement.isSuccess ? timetableAtSubmit : timetable
  return { form, announcement, previewTimetable }
}
