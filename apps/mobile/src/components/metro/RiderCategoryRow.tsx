import { getRiderCategoryIds, STANDARD_RIDER_CATEGORY } from '@raseef/shared';
import UserRoundIcon from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useFormatters } from '../../i18n/format';
import { useBundle, useRiderCategory } from '../../stores/hooks';
import { SelectRow } from '../ui/SelectRow';
import { usePreferenceState } from '../ui/use-preference-state';
import { useMetroText } from './messages';

/** Returns a function that names a rider category. One that the bundle does not list is shown as written. */
export function useCategoryName(): (categoryId: string) => string {
  const t = useMetroText();
  const { riderCategories } = useBundle();
  const { localize } = useFormatters();
  return (categoryId) => {
    const category = riderCategories.find(({ id }) => id === categoryId);
    if (category) return localize(category, 'name');
    return categoryId === STANDARD_RIDER_CATEGORY ? t('standardCategory') : categoryId;
  };
}

export function RiderCategoryRow(): ReactElement {
  const t = useMetroText();
  const getCategoryName = useCategoryName();
  const [, setCategory] = usePreferenceState('riderCategory');
  const choices = getRiderCategoryIds(useBundle()).map((id) => ({
    value: id,
    label: getCategoryName(id),
  }));
  return (
    <SelectRow
      icon={UserRoundIcon}
      label={t('riderCategory')}
      choices={choices}
      value={useRiderCategory()}
      onChange={setCategory}
    />
  );
}
