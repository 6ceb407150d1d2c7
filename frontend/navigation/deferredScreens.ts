// The screens that the website fetches when one is first opened. In one file, what they share stays out of the first load too.
export { FamilyScreen as Family } from '../screens/FamilyScreen';
export { MockExamScreen as MockExam } from '../screens/MockExamScreen';
export { MockPaperScreen as MockPaper } from '../screens/MockPaperScreen';
export { PlanFormScreen as PlanForm } from '../screens/PlanFormScreen';
export { PlanScreen as Plan } from '../screens/PlanScreen';
export { PlansScreen as Plans } from '../screens/PlansScreen';
export { PracticeResultsScreen as PracticeResults } from '../screens/PracticeResultsScreen';
export { ReviewScreen as Review } from '../screens/ReviewScreen';
export { SearchScreen as Search } from '../screens/SearchScreen';
