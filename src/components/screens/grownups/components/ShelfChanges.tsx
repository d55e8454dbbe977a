import type { ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { useAdultText } from '@/i18n/menus/useAdultText';
import { useToyName } from '@/i18n/menus/useToyName';
import { shelfNews, type Child } from '@/rules/child';
import { useApp } from '@/store/store';

/** Tells which toys came and went as a child grew, with one tap to keep those that went. */
export function ShelfChanges({ child }: { child: Child }): ReactElement | null {
  const t = useAdultText();
  const toyName = useToyName();
  const news = shelfNews(child);
  if (!news) return null;

  const { id, name } = child.profile;
  const sentences = (['came', 'went'] as const)
    .filter((way) => news[way].length > 0)
    .map((way) => t(`news.${way}`, { toys: news[way].map(toyName).join(t('common.comma')) }));
  return (
    <Notice testID="shelf-news" lead={t('news.grown', { name })} text={sentences.join(' ')}>
      {news.went.length > 0 && (
        <Button
          testID="shelf-keep"
          look="secondary"
          label={t('news.keep')}
          context={name}
          onPress={() => useApp.getState().keepDepartedToys(id)}
        />
      )}
    </Notice>
  );
}
