import { CatchUpScreen } from '../../screens/CatchUpScreen'
import { SubjectHistoryScreen } from '../../screens/SubjectHistoryScreen'

export type AttendanceParams = {
  CatchUp: undefined
  SubjectHistory: { subjectId: string }
}

export const attendanceScreens = {
  CatchUp: CatchUpScreen,
  SubjectHistory: SubjectHistoryScreen,
}
