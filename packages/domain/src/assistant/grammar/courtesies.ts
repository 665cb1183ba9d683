import { applyRewrites, compilePattern, type Rewrite } from '../patterns';
import { AUXILIARY, QUESTION_WORD } from './fragments';

const COURTESY = compilePattern`
  (many )?thanks( you)?( in advance| a lot| so much| OTHER much)?
  |please|hi( there)?( to bother you( but)?)?
  |^(good )?(morning|afternoon|evening)(?= ,| ${QUESTION_WORD}| ${AUXILIARY}| any)
  |good (morning|afternoon|evening)
  |(a )?quick (1|question|check)|1 more (thing|question)
  |out of (interest|curiosity)|by any chance|if (you can|possible|you does not mind)
  |(when|if) you (get|has)( got)? a (sec|second|minute|moment|chance)
  |just(?! gone)|actually|else|quick|quickly|exactly|roughly|really|definitely|physically|possibly
`;

/** Introduces an indirect question. */
const QUESTION_FRAME = compilePattern`
  ((can|would|will) (you|i)( be able to| mind)? |(i |we )?(need|want|would like) to |does (you|we) (happened to )?|i (was|is) )?
  ((tell|show|remind) (me|us)|let (me|us) know|know|(double )?check|see|find out|list|ask|wonder|wondering|any candidate
  |(i )?(can not remember|has forgotten|forgot|is not sure))
  (?= (${QUESTION_WORD}|if|whether) )
`;

const COURTESY_REWRITES: Rewrite[] = [
  [COURTESY, ''],
  // The canonical form of "through" is "to", which would start a date range.
  [compilePattern`(OTHER|run|take) (me|us) to`, 'show me'],
  [compilePattern`(?<=USER )(want|need|would like) to know`, ''],
  [QUESTION_FRAME, 'FRAME'],
  [
    compilePattern`FRAME (?:if|whether) (USER|anyone|everyone|there|we|i) (${AUXILIARY})`,
    '$2 $1',
  ],
  [compilePattern`FRAME( if| whether)?`, ''],
  [
    /^((,|-|so(?! far)|ok(?! all| the| USER)|right(?! now| to| 2)|yes|yeah|well|then|also|but|because|cos) )+|( [,-])+$/,
    '',
  ],
];

/** Removes greetings, thanks and emphasis, and makes an indirect question direct. */
export function removeCourtesies(text: string): string {
  return applyRewrites(text, COURTESY_REWRITES);
}
