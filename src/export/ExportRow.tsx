import { useMutation } from '@tanstack/react-query'

import { useServices } from '../services/ServicesContext'
import { Icon, type IconName } from '../ui/Icon'
import { ListRow } from '../ui/ListRow'
import { useToast } from '../ui/ToastProvider'
import type { ExportOption } from './exportOptions'

export function ExportRow({ option, icon, emptyText }: { option: ExportOption; icon: IconName; emptyText: string }) {
  const { fileSharer, reportError } = useServices()
  const { showToast } = useToast()
  const sharing = useMutation({
    mutationFn: () => fileSharer.shareFile(option.createFile(new Date())),
    onError(error) {
      reportError(error)
      showToast({ message: "Couldn't share the file. Check that your phone has free space and try again." })
    },
  })

  // A disabled row would dim the text that says what to do first.
  if (option.contents === null)
    return <ListRow icon={icon} iconTone="neutral" title={option.title} subtitle={emptyText} />

  return (
    <ListRow
      icon={icon}
      title={option.title}
      subtitle={option.contents}
      trailing={<Icon name="share-outline" tone="accent" />}
      chevron={false}
      disabled={sharing.isPending}
      onPress={() => sharing.mutate()}
    />
  )
}
