import {format} from 'date-fns/format';
import {useEffect, useState} from 'react';
import {useFarm, useSettings} from '../../contexts';
import type {LatLon} from '../../core/coverage/FixFilter';
import {NO_FIELD, type ProductKind} from '../../core/records/types';
import {NO_FIELD_NAME} from '../../core/reports/report';
import {
  fieldChoices,
  nearestOf,
  type FieldChoice,
  type FieldWork,
} from '../../core/session/fieldChoice';
import {areaUnitOf, formatTyped, progressWords} from '../../core/units';
import {findPin} from '../../tasks/findPin';
import type {Step} from './ChoiceStep';

/** Enough to tell one field from the next. */
const ACCURACY_M = 200;
/** After this the operator is reading the list, and it must not move under their thumb. */
const PROMPT_MS = 2000;
const DONE_WORDS = {seed: 'Planted', fertilizer: 'Spread'};
const ANY_FIELD = {
  id: NO_FIELD,
  name: NO_FIELD_NAME,
  detail: 'The machine that you fill records it',
};

/** Asks for a field, the likeliest first. `savedId` is the one that has just been saved. */
export function useFieldStep(
  work: FieldWork,
  kind: ProductKind,
  delivery = false,
  savedId?: string,
): Step {
  const {fields, workedAt} = work;
  const {devices} = useFarm();
  const units = useSettings();
  const [here, setHere] = useState<(LatLon & {prompt: boolean}) | null>(null);
  const worthLocating =
    fields.length > 1 &&
    (workedAt.size > 0 || fields.some(({lat}) => lat !== null));
  useEffect(() => {
    if (worthLocating) {
      const untilMs = devices.clock.monotonicMs() + PROMPT_MS;
      return findPin(
        devices,
        fix =>
          typeof fix === 'object' &&
          setHere({...fix, prompt: devices.clock.monotonicMs() <= untilMs}),
        ACCURACY_M,
      );
    }
  }, [devices, worthLocating]);

  const progressOf = ({field, lastAt, doneHa}: FieldChoice): string => {
    const area = formatTyped(field.areaHa, areaUnitOf(units)).text;
    if (doneHa) {
      return progressWords(doneHa, field.areaHa, units);
    }
    return lastAt
      ? `${DONE_WORDS[kind]} ${format(lastAt, 'd MMM')} · ${area}`
      : area;
  };
  const all = fieldChoices(work, kind, here);
  const nearest = nearestOf(all, savedId);
  const first = nearest && here?.prompt ? [nearest] : [];
  const choices = [...new Set([...first, ...all])].map(choice => ({
    ...choice.field,
    detail: `${choice === nearest ? 'Nearest · ' : ''}${progressOf(choice)}`,
  }));
  const saved = fields.find(({id}) => id === savedId);
  return {
    key: 'field',
    table: 'fields',
    question: delivery ? 'Deliver to which field?' : 'Which field?',
    hint: saved && `${saved.name} is saved.`,
    choices: delivery ? [ANY_FIELD, ...choices] : choices,
    selectedId: delivery ? NO_FIELD : undefined,
  };
}
