// Sizes that the app's fields and the server's checks share.
export const QUIZ_SIZE = 10;
export const MOCK_EXAM_SIZE = 20;
export const MAX_CHOICES = 12;
export const MAX_ANSWER_LENGTH = 80;
export const MAX_PLAN_TITLE_LENGTH = 60;
export const MAX_REPORT_LENGTH = 1000;
export const MAX_SEARCH_LENGTH = 100;
