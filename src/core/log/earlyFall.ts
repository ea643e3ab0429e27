import {sumOf} from '../collections';
import {overlaps, type Explained} from './labels';
import {kgOf, spanOf, type Offer} from './offers';
import {clearFallKg, productOf, type Parts} from './parts';
import {sameGround} from './places';

export const MIN_FALL_KG = {inField: 8, betweenFields: 3};
/** Less driving than this between fields is no evidence of work. */
const MIN_WORK_M = 50;

interface Fall {
  kg: number;
  /** What changed by too little to ask about. */
  strayKg: number;
  offers: Offer[];
}

const workedM = (
  changes: Explained[],
  {ground, fromAt, course}: Parts,
): number =>
  sumOf(changes, change =>
    ground.workedM(
      Math.max(fromAt, change.fromAt),
      Math.min(course.startAt, change.toAt),
    ),
  );

function fallIn(early: Explained[], parts: Parts): Fall {
  const {taps, tank} = parts;
  const falls = early.filter(
    change => kgOf(change, 'product') && !change.suspect,
  );
  const worked =
    workedM(early, parts) > MIN_WORK_M &&
    productOf(falls) > MIN_FALL_KG.inField;
  // An end that was estimated with the scale out of touch is in more doubt than the weight that follows it.
  const unweighed =
    parts.previous?.course.ends[tank]?.source === 'accepted' &&
    falls.some(
      ({place, fromAt}) => place === 'silence' && fromAt < parts.fromAt,
    ) &&
    productOf(falls) > MIN_FALL_KG.betweenFields;
  const kg =
    worked || unweighed
      ? productOf(falls)
      : clearFallKg(falls, MIN_FALL_KG.betweenFields);
  if (!kg) {
    return {
      kg,
      strayKg: -productOf(falls.filter(change => change.place !== 'way')),
      offers: [],
    };
  }
  const answered = taps
    .all('verdict')
    .some(
      ({verdict, span}) =>
        (verdict === 'applied' || verdict === 'lastField') &&
        falls.some(change => overlaps(change, span)),
    );
  const span = spanOf(early);
  const unseen = early.some(change => change.place === 'silence');
  const offer: Offer = {
    id: -span[0],
    tankIndex: tank,
    span,
    kg: -kg,
    kind: 'fall',
    likely: 'applied',
    unseen,
  };
  return {kg, strayKg: 0, offers: answered ? [] : [offer]};
}

/**
 * What fell before the field was opened. It counts on this field unless the operator says otherwise. Work that
 * went on in the last field, and work that then began on other ground, are asked about apart.
 */
export function earlyFall(parts: Parts): Fall {
  const {early, ground, fromAt} = parts;
  const worked = early.filter(change => workedM([change], parts) > MIN_WORK_M);
  const elsewhere = worked.find(
    change => !sameGround(ground, [-Infinity, fromAt], spanOf([change])),
  );
  const cut =
    elsewhere && elsewhere !== worked[0] ? early.indexOf(elsewhere) : 0;
  const falls = [early.slice(0, cut), early.slice(cut)].map(changes =>
    fallIn(changes, parts),
  );
  return {
    kg: sumOf(falls, fall => fall.kg),
    strayKg: sumOf(falls, fall => fall.strayKg),
    offers: falls.flatMap(fall => fall.offers),
  };
}
