import type {IconName} from '../../components/glyphs';
import {NO_FIGURE} from '../../core/live/figures';
import type {Product} from '../../core/records/types';
import {percentOff} from '../../core/session/totals';
import {
  areaUnitOf,
  formatIn,
  formatNumber,
  formatTyped,
  rateUnitOf,
  seedsPer,
  toUnit,
  type Units,
} from '../../core/units';
import {durationWords} from '../../core/units/durations';
import type {RecordingStatus} from '../../tasks/recording/Recording';

interface BandWords {
  color: 'greenBand' | 'amberBand' | 'surface';
  rate: string;
  unit: string;
  verdict: string;
  icon: IconName;
  target: string;
  /** The stretch that is held against the target. */
  stretch?: string;
  /** The last minute's rate, or why there is none. */
  aside: string;
  /** What keeps the rate away, where a tap on the band can mend it. */
  mend?: 'noWidth' | 'denied';
}

const NO_RATE = {
  noScale: 'No scale reading',
  noWidth: 'Set the width',
  denied: 'Allow location',
  unavailable: 'Location is off',
  waiting: 'Waiting for location',
};

/** A minute's rate that is less certain than this share stays in small print, beside its uncertainty. */
const MAX_LARGE_DOUBT = 0.25;

const VERDICT_ICONS = {
  on: 'check-circle',
  over: 'arrow-up-bold',
  under: 'arrow-down-bold',
} as const;

/** What one product's rate band says. */
export function bandWords(
  {view, location}: RecordingStatus,
  index: number,
  units: Units,
  product: Product | null,
  scaleInTouch: boolean,
): BandWords {
  const {targetKgPerHa, targetSeedsPerHa, seedsPerKg, estimate} =
    view.products[index];
  const unit =
    targetSeedsPerHa && seedsPerKg
      ? seedsPer(areaUnitOf(units), seedsPerKg)
      : rateUnitOf(units, product);
  const show = (kgPerHa: number | undefined): string =>
    kgPerHa === undefined ? NO_FIGURE : formatIn(kgPerHa, unit).number;
  const roughly = (kgPerHa: number): string =>
    formatNumber(Number(toUnit(kgPerHa, unit).toPrecision(2)), 4);
  const noTarget = targetSeedsPerHa ? 'No seed size' : 'No target';
  const target =
    targetKgPerHa === null
      ? noTarget
      : `Target ${formatTyped(targetKgPerHa, unit).number}`;
  const plain = {
    color: 'surface',
    rate: NO_FIGURE,
    unit: unit.symbol,
    target,
  } as const;

  const ground = view.widthM === null ? 'noWidth' : location;
  const lack = scaleInTouch ? ground : 'noScale';
  if (lack !== 'ok') {
    return {
      ...plain,
      verdict: 'Amount only',
      icon: 'weight',
      aside: NO_RATE[lack],
      mend: lack === 'noWidth' || lack === 'denied' ? lack : undefined,
    };
  }
  if (view.session.state !== 'applying') {
    const aside = 'Tap Apply to measure';
    return {...plain, verdict: 'Not applying', icon: 'pause-circle', aside};
  }
  const {minute, band, steadyKgPerHa} = estimate ?? {};
  const aside = `60 s: ${show(minute?.kgPerHa)}${minute ? ` ± ${roughly(minute.plusMinusKgPerHa)}` : ''}`;
  if (targetKgPerHa === null && steadyKgPerHa) {
    const rate = show(steadyKgPerHa);
    return {...plain, rate, verdict: 'Average', icon: 'target', aside};
  }
  if (!band || targetKgPerHa === null) {
    const telling =
      minute && minute.plusMinusKgPerHa < MAX_LARGE_DOUBT * minute.kgPerHa;
    const rate = telling ? show(minute.kgPerHa) : NO_FIGURE;
    return {...plain, rate, verdict: 'Measuring', icon: 'timer-sand', aside};
  }
  const on = band.verdict === 'on';
  return {
    ...plain,
    color: on ? 'greenBand' : 'amberBand',
    rate: show(band.kgPerHa),
    verdict: on
      ? 'ON TARGET'
      : `${Math.abs(percentOff(band.kgPerHa, targetKgPerHa))}% ${band.verdict.toUpperCase()}`,
    icon: VERDICT_ICONS[band.verdict],
    stretch: durationWords(band.windowS),
    aside,
  };
}
