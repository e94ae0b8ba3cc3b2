import { onMissingWords } from '../../functions/shared/language.js';

// A release shows a dash for words that it lacks. Development and tests stop instead.
onMissingWords((problem) => {
  throw problem;
});
