import {readHarvest} from '../../../src/core/harvest/readHarvest';
import {readSheet} from '../../../src/core/harvest/sheet';

/** Reads a file with `answers` by their kind, and the importer's own guesses. Gives the first open question, if any. */
export function read(text, answers = {}) {
  const given = {season: 2026, ...answers};
  try {
    return readHarvest(readSheet(text), 2027, question => {
      const {kind, crop, guess} = question;
      const answer = given[crop] ?? given[kind] ?? guess;
      if (answer === undefined) {
        throw question;
      }
      return answer;
    });
  } catch (thrown) {
    if (thrown.kind) {
      return thrown;
    }
    throw thrown;
  }
}
