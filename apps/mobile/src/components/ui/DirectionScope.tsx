import { createContext, useContext, type ReactElement } from 'react';
import { Platform, View, type ViewProps } from 'react-native';
import type { Direction } from '../../i18n/direction';
import { useLocale } from '../../i18n/locale';

const DirectionContext = createContext<Direction | undefined>(undefined);

/** The layout direction here, which inside a `DirectionScope` can differ from the language's. */
export function useDirection(): Direction {
  const locale = useLocale();
  return useContext(DirectionContext) ?? locale.direction;
}

/** Lays its children out in `direction`, by default the language's. A modal needs its own. */
export function DirectionScope({
  direction,
  style,
  ...viewProps
}: ViewProps & { direction?: Direction }): ReactElement {
  const locale = useLocale();
  const scopeDirection = direction ?? locale.direction;
  // Browsers take the direction from the `dir` attribute, and phones from the style.
  const platformProps =
    Platform.OS === 'web'
      ? { style, dir: scopeDirection, lang: scopeDirection === 'rtl' ? 'ar' : 'en' }
      : { style: [style, { direction: scopeDirection }] };
  return (
    <DirectionContext value={direction}>
      <View {...viewProps} {...platformProps} />
    </DirectionContext>
  );
}
