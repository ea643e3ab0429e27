import type {IconName} from '../../components/glyphs';
import {percentOff} from '../../core/session/totals';
import {formatIn, formatNumber, toUnit, type Unit} from '../../core/units';
import {formatDuration} from '../../core/units/durations';
import type {RecordingStatus} from '../../tasks/recording/Recording';

export interface BandWords {
  tone: 'green' | 'amber' | 'plain';
  /** Null when only the amount can be given. */
  rate: string | null;
  verdict: string;
  icon: IconName;
  basis: string;
  minute: string;
}

const NO_LOCATION = {
  denied: 'Location is not allowed, so there is no rate.',
  unavailable: 'Location is off, so there is no rate.',
  waiting: 'Waiting for location to measure the rate.',
};

/** What one product's rate band says. */
export function bandWords(
  {view, location}: RecordingStatus,
  index: number,
  unit: Unit,
): BandWords {
  const {targetKgPerHa, estimate} = view.products[index];
  const show = (kgPerHa: number): string => formatIn(kgPerHa, unit).number;
  const roughly = (kgPerHa: number): string =>
    formatNumber(Number(toUnit(kgPerHa, unit).toPrecision(2)), 4);
  const target =
    targetKgPerHa === null ? 'no target' : `target ${show(targetKgPerHa)}`;
  const targetAlone =
    targetKgPerHa === null
      ? 'No target set'
      : `Target ${formatIn(targetKgPerHa, unit).text}`;
  const plain = {tone: 'plain', rate: null, minute: ''} as const;
  if (view.widthM === null || location !== 'ok') {
    const reason =
      location === 'ok' || view.widthM === null
        ? 'The equipment has no width, so there is no rate.'
        : NO_LOCATION[location];
    return {
      ...plain,
      verdict: 'Amount only',
      icon: 'weight',
      basis: `${reason} ${targetAlone}.`,
    };
  }
  if (view.session.state !== 'applying') {
    return {
      ...plain,
      verdict: 'Not applying',
      icon: 'pause-circle',
      basis: targetAlone,
    };
  }
  const minute = estimate?.minute;
  const band = estimate?.band;
  const minuteWords = minute
    ? `60 s: ${show(minute.kgPerHa)} ± ${roughly(minute.plusMinusKgPerHa)}`
    : '';
  if (!band || targetKgPerHa === null) {
    const kgPerHa =
      targetKgPerHa === null
        ? (estimate?.steadyKgPerHa ?? minute?.kgPerHa)
        : minute?.kgPerHa;
    return {
      tone: 'plain',
      rate: kgPerHa === undefined ? null : show(kgPerHa),
      verdict: targetKgPerHa === null && minute ? 'No target' : 'Measuring',
      icon: targetKgPerHa === null && minute ? 'target' : 'timer-sand',
      basis: targetAlone,
      minute: minuteWords,
    };
  }
  const on = band.verdict === 'on';
  return {
    tone: on ? 'green' : 'amber',
    rate: show(band.kgPerHa),
    verdict: on
      ? 'ON TARGET'
      : `${Math.abs(percentOff(band.kgPerHa, targetKgPerHa))}% ${band.verdict.toUpperCase()}`,
    icon: on
      ? 'check-circle'
      : band.verdict === 'over'
        ? 'arrow-up-bold'
        : 'arrow-down-bold',
    basis: `Last ${formatDuration(band.windowS)} · ${target}`,
    minute: minuteWords,
  };
}
