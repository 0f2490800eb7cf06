import { GroupsAndElectivesScreen } from '../../screens/GroupsAndElectivesScreen'

export type AccountParams = {
  GroupsAndElectives: undefined
}

export const accountScreens = {
  GroupsAndElectives: GroupsAndElectivesScreen,
}
