import type { TFunction } from 'i18next';
import { flavourOf, isEstimated } from '../../../domain/catalogue/flavour';
import { namesOf } from '../../../domain/catalogue/names';
import { PREFECTURES } from '../../../domain/catalogue/places';
import type { Sake } from '../../../domain/catalogue/records';
import { FOOD_TERMS } from '../../../domain/catalogue/vocabulary';
import { localised, type Locale } from '../../../domain/language';
import { TERMS } from '../../../domain/learn/glossary';
import { oddityOf } from '../../../domain/taste/character';
import type { Explored } from '../../../domain/taste/explored';
import { leaningOf, spotOf, type Spot } from '../../../domain/taste/flavourMap';
import type { Reason } from '../../../domain/taste/suggest';
import type { Taste } from '../../../domain/taste/taste';

export function leaningText(t: TFunction, spot: Spot): string {
  const { sweetness, body } = leaningOf(spot);
  return t(`taste.leanings.${sweetness}.${body}`);
}

export function basisText(t: TFunction, { answered, ratings }: Taste): string {
  if (ratings === 0) return t('taste.finder.basis.answers');
  return t(answered ? 'taste.finder.basis.both' : 'taste.finder.basis.ratings', { count: ratings });
}

export function prefecturesText(t: TFunction, { prefectures }: Explored): string {
  const all = PREFECTURES.filter((prefecture) => prefecture !== 'overseas');
  const done = all.filter((prefecture) => prefectures[prefecture]).length;
  return t('taste.mine.prefectureCount', { done, total: all.length });
}

export function reasonText(t: TFunction, locale: Locale, sake: Sake, reason: Reason): string {
  switch (reason.kind) {
    case 'food':
      return t('taste.finder.reasons.food', {
        food: localised(FOOD_TERMS[reason.food], 'name', locale).toLowerCase(),
      });
    case 'character': {
      const oddity = oddityOf(sake);
      const kind = oddity && TERMS[oddity][locale === 'ja' ? 'nameJa' : 'gloss'].toLowerCase();
      return t(`taste.finder.reasons.${reason.character}`, { kind });
    }
    case 'enjoyed':
    case 'likeEnjoyed': {
      const { sake: rated, stars } = reason.verdict;
      return t(`taste.finder.reasons.${reason.kind}`, { name: namesOf(rated, locale).primary, stars });
    }
    default: {
      const spot = spotOf(sake);
      const leaning = spot && leaningText(t, spot);
      const estimated = isEstimated(flavourOf(sake));
      const flavour = estimated ? t('taste.finder.estimated', { leaning }) : leaning;
      return t(`taste.finder.reasons.${reason.kind}`, { flavour });
    }
  }
}
