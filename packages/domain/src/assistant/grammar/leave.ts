import { compilePattern } from '../patterns';
import { NO_OBJECT, skipWords, SUBJECT } from './fragments';

export const SICK_USERS = compilePattern`sick|off with (a |the )?OTHER`;

/** "How many days can Sam take" resembles a question about cover, so it is tested first. */
export const BOOKABLE_LEAVE = compilePattern`(much|many) ${skipWords(2)}(holiday|day|off) ${skipWords(1)}can (USER|i)|can USER .*(take|book) .*holiday`;

export const LEAVE_BALANCE = compilePattern`
  balance|holiday position|lose ${skipWords(2)}holiday|(how|where) \S+ USER (doing|stand|at|OTHER) (for|on|with) (his |him )?holiday
  |(holiday|day) .*(left|to take|to use|to book|owed|available|spare|outstanding|expire|carry|taken up)
  |(left|out of|low on|enough|most|least|owed|outstanding) ${skipWords(2)}holiday
  |(left|enough|spare) day|left to (take|use|book)|(not taken|not use|to use) ${skipWords(2)}holiday
  |(much|many|what) \S+ USER ${skipWords(1)}left$  # what has Sam got left
  |(much|many) ${skipWords(2)}holiday ${skipWords(1)}(has|does|did|can|is|for) (?!.*booked .*DATE)(USER|i|everyone|(the )?staff|each)
  |many day (off )?(has|does|can) (USER|i) (still |already )?(got|has|take|taken|book|get)(?! off DATE)
  |taken (up )?(all|of) .*holiday|much holiday(?! is booked)
`;

export const ON_LEAVE_USERS = compilePattern`
  ^(?!.*clock off).*(holiday|off|away|absent|unavailable|maternity|paternity)
  |not ${skipWords(1)}(in|work|here|around|about)
  |${SUBJECT} out${NO_OBJECT}
  |USER ${skipWords(2)}(back|return)|who is (due )?back
`;
