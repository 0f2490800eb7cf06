import type { ApiClient } from '../api/apiClient'
import { addMaintainer, removeMaintainer } from '../api/generated/sdk.gen'

export type MaintainerAction = 'add' | 'remove' | 'handOver'

export type MaintainerChange = { action: MaintainerAction; sectionId: string; memberId: string; ownUserId: string }

export async function sendMaintainerChange(client: ApiClient, change: MaintainerChange): Promise<void> {
  const { action, sectionId, memberId, ownUserId } = change
  if (action === 'remove') {
    await removeMaintainer({ client, path: { sectionId, userId: memberId } })
    return
  }
  // Adding first means that a failure halfway through a handover leaves two maintainers, never none.
  await addMaintainer({ client, path: { sectionId, userId: memberId } })
  if (action === 'handOver') await removeMaintainer({ client, path: { sectionId, userId: ownUserId } })
}
