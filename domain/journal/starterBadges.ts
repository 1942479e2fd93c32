import { badgeCode } from './badges';
import type { BadgeDef, BadgeRule } from './records';

function starter(rule: BadgeRule, threshold: number, titleJa: string, titleEn: string): BadgeDef {
  const code = badgeCode(rule, threshold);
  return { id: `starter-${code}`, code, titleJa, titleEn, rule, threshold, retired: false };
}

/** A bar's badges until its admin edits them. They reward curiosity, never volume, speed or streaks. */
export const STARTER_BADGES: readonly BadgeDef[] = [
  starter('distinct_sakes', 1, 'はじめの一献', 'First pour'),
  starter('distinct_sakes', 10, '十酒十色', 'Ten labels'),
  starter('distinct_sakes', 30, '銘柄通', 'Connoisseur'),
  starter('reviews_written', 1, 'はじめの一筆', 'First words'),
  starter('reviews_written', 5, '味の書き手', 'Note taker'),
  starter('reviews_written', 20, '酒の語り部', 'Storyteller'),
  starter('visits', 2, 'おかえり', 'Back again'),
  starter('visits', 5, '顔なじみ', 'Familiar face'),
  starter('visits', 12, 'ご常連', 'Old friend'),
  starter('regions_tried', 3, '地酒の旅人', 'Three regions'),
  starter('regions_tried', 5, '酒どころ巡り', 'Well travelled'),
  starter('regions_tried', 8, '列島縦断', 'Grand tour'),
  starter('styles_tried', 2, '飲みくらべ', 'Side by side'),
  starter('styles_tried', 4, '違いがわかる', 'Keen palate'),
  starter('styles_tried', 5, '利き酒名人', 'Every style'),
];
