import type { ReactElement } from 'react';
import {
  AppText,
  type AppTextProps,
} from '../../../components/AppText/AppText';

/** One line at a fixed size, since a widget's frame cannot grow. */
export function WidgetText(props: AppTextProps): ReactElement {
  return (
    <AppText
      variant="caption"
      color="textOnHeaderSecondary"
      numberOfLines={1}
      allowFontScaling={false}
      {...props}
    />
  );
}
