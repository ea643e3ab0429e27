import {format} from 'date-fns/format';
import type {OfferView} from '../../core/session/view';
import {formatIn, type Unit} from '../../core/units';

export const offerAmount = (kg: number, unit: Unit): string =>
  `${kg < 0 ? '−' : '+'}${formatIn(Math.abs(kg), unit).text}`;

export const offerKey = ({tankIndex, id}: OfferView): string =>
  `${tankIndex}.${id}`;

/** Where the amount comes from, when that is not plain. */
export function offerHint({kind, settled, unseen}: OfferView): string | null {
  if (!settled) {
    return 'Still filling';
  }
  if (kind === 'yard') {
    return 'Heavier than at the last Finish';
  }
  return unseen ? 'The scale was out of touch. Check the amount.' : null;
}

interface Question {
  title: string;
  caption: string;
  answers: [OfferView['likely'], string][];
}

export function questionOf(
  {kind, kg, at, likely}: OfferView,
  label: string,
  lastFieldName: string | null,
): Question {
  const time = format(at, 'HH:mm');
  const other: Question['answers'][number] =
    kg > 0 ? ['fill', 'It was a fill'] : ['applied', 'It was applied'];
  const question: Question =
    kind === 'fall'
      ? {
          title: 'Where did this go?',
          caption: `${label} lost this after ${format(at, 'd MMM, HH:mm')}, with no field open.`,
          answers: [
            ['applied', 'On this field'],
            ...(lastFieldName
              ? [
                  [
                    'lastField',
                    `On ${lastFieldName}`,
                  ] as Question['answers'][number],
                ]
              : []),
            ['unload', 'It was unloaded'],
          ],
        }
      : kind === 'jump'
        ? {
            title: `${label} jumped`,
            caption: `The scale restarted with another weight after ${time}.`,
            answers: [['zeroMoved', 'The zero moved'], other],
          }
        : {
            title: `Somebody on ${label}?`,
            caption: `The weight ${kg > 0 ? 'rose' : 'fell'} in one step at ${time}.`,
            answers: [
              ['notAFill', `Somebody got ${kg > 0 ? 'on' : 'off'}`],
              other,
            ],
          };
  question.answers.sort(
    ([a], [b]) => Number(b === likely) - Number(a === likely),
  );
  return question;
}
