import type { CampusReference } from '../../campus/campusLevels'
import { CarryOverScreen } from '../../screens/CarryOverScreen'
import { ChangeSectionScreen } from '../../screens/ChangeSectionScreen'
import { ChooseBatchScreen } from '../../screens/ChooseBatchScreen'
import { ChooseSectionScreen } from '../../screens/ChooseSectionScreen'
import { GroupsAndElectivesScreen } from '../../screens/GroupsAndElectivesScreen'
import { MaintainersScreen } from '../../screens/MaintainersScreen'
import { SectionPreviewScreen } from '../../screens/SectionPreviewScreen'

export type AccountParams = {
  CarryOver: undefined
  ChangeSection: undefined
  ChooseBatch: { college: CampusReference }
  ChooseSection: { college: CampusReference; batch: CampusReference }
  GroupsAndElectives: undefined
  Maintainers: undefined
  SectionPreview: { college: CampusReference; batch: CampusReference; section: CampusReference }
}

/** The steps after the list of colleges, which onboarding and Change section share. */
export const campusPickerScreens = {
  ChooseBatch: ChooseBatchScreen,
  ChooseSection: ChooseSectionScreen,
  SectionPreview: SectionPreviewScreen,
}

export const accountScreens = {
  ...campusPickerScreens,
  CarryOver: CarryOverScreen,
  ChangeSection: ChangeSectionScreen,
  GroupsAndElectives: GroupsAndElectivesScreen,
  Maintainers: MaintainersScreen,
}
