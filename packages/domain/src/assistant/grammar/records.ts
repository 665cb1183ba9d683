import { compilePattern } from '../patterns';
import { skipWords } from './fragments';

const SIGNABLE = '(document|contract|policy)';
/** These nouns mean a compliance document only beside a word about validity. */
const CREDENTIAL =
  '(document|check|training|badge|ticket|card|id|insurance|registration)';
const APPROVABLE = '(timesheet|holiday|items)';

export const UNSIGNED_DOCUMENTS = compilePattern`
  unsigned|sign(?! (out|up|for (the|a) OTHER))
  |(not|to|has USER|everyone|who has) (yet )?(read|returned|return|accept|agreed|done|OTHER) .*(contract|policy)
  |(outstanding|pending|waiting( on| for)?) (USER |any |the )?${SIGNABLE}
  |${SIGNABLE} ${skipWords(3)}(outstanding|pending|waiting)
  |(contract|policy) .*(back|returned|not (been )?read)  # has Sam's contract come back
`;

export const EXPIRING_DOCUMENTS = compilePattern`
  certificate|compliance
  |^(?!.*(holiday|day left|out of)).*(expire|run out|renew)
  |${CREDENTIAL}(?<!^check) .*(run out|due(?! in| on| to work)|overdue|valid|invalid|missing|renew|is up)
  |(missing|overdue|invalid|valid) (any |a )?${CREDENTIAL}
  |document .*(ok|end|ending|due|status|attention|in order)
  |^who is OTHER( OTHER)? is (due|overdue)  # whose first aid is due
  |still valid
`;

export const REPORT_COUNTS = compilePattern`
  incident|refusal
  |(refused|declined|denied|rejected) .*sale|sale .*(refused|declined|denied|rejected|turn down)
  |(many|we|anyone|USER) .*refused(?<!(holiday|request|swap).*)(?! .*(shift|work|holiday|request|swap))
  |^(?!.*(hours|sick|late|holiday|absent|rota|attendance)).*(
    reports(?! to)|(any|many|a) report|report (anything|total|numbers|figures|stats)
    |(anything|what) ${skipWords(2)}reported
  )
`;

export const PENDING_APPROVALS = compilePattern`
  approve|approval|pending|request|queue|(?<!(who|anyone) (can|able to) )swap
  |(not|be|need|been|get|getting) ${skipWords(1)}approved|approved( yet|$)
  |waiting(?! ${skipWords(3)}(cover|covered|picked|arrive|clock|turn|come))(?<!who is we (still )?waiting)
  |(to|need|for) ((my|a) ${skipWords(1)})?(review|attention)
  |(asked|asking|put in) (me )?(for|to) .*(holiday|off)  # who's asked for Friday off
  |(anything|what is|${APPROVABLE}) ${skipWords(2)}outstanding(?! for USER| .*balance)|outstanding (timesheet|items)
  |(any|many|new) timesheet|queried|^timesheet$|timesheet .*(check|does|look|sort)
  |(anything|what) ${skipWords(2)}(i|me) ${skipWords(2)}to (deal with|sort|look at|check|does)
`;
