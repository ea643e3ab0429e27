import {middleOf, type Day} from './dates';
import {guessColumns} from './headings';
import {
  askColumn,
  askSeason,
  askUnit,
  type Answers,
  type Question,
} from './questions';
import {readHarvest, type Harvest, type Load} from './readHarvest';
import {exampleCells, type Sheet} from './sheet';
import {statedUnit} from './statedUnits';

export type DatedLoad = Load & {day: Day};

export interface DatedHarvest extends Harvest {
  loads: DatedLoad[];
}

const COLUMNS = ['fieldColumn', 'weightColumn', 'dateColumn'] as const;

/** The import's next page: a guess to confirm, a question that the file leaves open, or the loads. */
export function nextStep(
  sheet: Sheet,
  answers: Answers,
  thisSeason: number,
): Question | DatedHarvest {
  const column = COLUMNS.find(kind => answers[kind] === undefined);
  if (column) {
    return {
      ...askColumn(column, sheet.headings, exampleCells(sheet)),
      guess: guessColumns(sheet.headings),
    };
  }
  const unit = statedUnit(sheet, answers.weightColumn!);
  if (unit && unit !== 'ton' && !answers.unit) {
    return {...askUnit(sheet.headings[answers.weightColumn!]), guess: {unit}};
  }
  const harvest = readHarvest(sheet, answers);
  if ('kind' in harvest) {
    return harvest;
  }
  for (const load of harvest.loads) {
    if (load.day === null) {
      if (!answers.season) {
        return askSeason(thisSeason);
      }
      load.day = middleOf(answers.season);
    }
  }
  return harvest as DatedHarvest;
}
