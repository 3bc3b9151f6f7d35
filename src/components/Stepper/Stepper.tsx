import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CONTROL_MAX_FONT_SCALE } from '../../styles/layout';
import { AppText } from '../AppText/AppText';
import { IconButton } from '../IconButton/IconButton';
import { ScalePressable } from '../ScalePressable/ScalePressable';
import { useStyles } from './styles';

export interface StepperProps {
  title: string;
  subtitle?: string;
  /** The accessible name of the centre button. Defaults to its text. */
  accessibleName?: string;
  onPress: () => void;
  /** Without it, the tile has no arrows. */
  steps?: {
    previousLabel: string;
    nextLabel: string;
    onStep: (direction: -1 | 1) => void;
  };
}

/** A dark tile with a centre button between two arrows. */
export function Stepper({
  title,
  subtitle,
  accessibleName,
  onPress,
  steps,
}: StepperProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      {steps && (
        <IconButton
          icon="chevron-left"
          label={steps.previousLabel}
          color="onDateTile"
          onPress={() => steps.onStep(-1)}
        />
      )}
      <ScalePressable
        aria-label={accessibleName}
        onPress={() => onPress()}
        style={styles.center}>
        <AppText
          variant="bodyStrong"
          color="onDateTile"
          maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText
            variant="caption"
            color="onDateTile"
            maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
            style={styles.subtitle}>
            {subtitle}
          </AppText>
        )}
      </ScalePressable>
      {steps && (
        <IconButton
          icon="chevron-right"
          label={steps.nextLabel}
          color="onDateTile"
          onPress={() => steps.onStep(1)}
        />
      )}
    </View>
  );
}
