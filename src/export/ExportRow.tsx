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

  return (
    <ListRow
      icon={icon}
      title={option.title}
      subtitle={option.contents ?? emptyText}
      trailing={<Icon name="share-outline" tone="accent" />}
      chevron={false}
      disabled={option.contents === null || sharing.isPending}
      onPress={() => sharing.mutate()}
    />
  )
}
