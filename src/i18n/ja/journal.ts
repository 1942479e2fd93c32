import type { journal as english } from '../en/journal';
import type { Japanese } from '../types';

export const journal: Japanese<typeof english> = {
  refusals: {
    rating_superseded: '別の端末でより新しい評価が保存されていたため、そちらを残しました。',
    terms_not_accepted: 'レビューを投稿するには、投稿ルールへの同意が必要です。',
    too_many_badges: 'バッジは{{limit}}個までです。使っていないバッジを編集してください。',
  },
};
