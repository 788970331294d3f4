import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { barcodeDigits, isBarcode, NOT_A_BARCODE } from '@domain/barcodes';
import { Blank } from '@/components/feedback/Blank';
import { Waiting } from '@/components/feedback/Waiting';
import { ActionButton } from '@/components/forms/ActionButton';
import { TextField } from '@/components/forms/TextField';
import { Screen } from '@/components/layout/Screen';
import { Column, Row } from '@/components/layout/Stacks';
import { Text } from '@/components/layout/Text';
import { useBarcodeLookup } from '@/hooks/useBarcodeLookup';
import { DATABASE_UNREACHABLE } from '@/hooks/useFoodSearch';
import { useServices } from '@/hooks/useServices';
import { addParams, type ScreenProps } from '@/navigation/routes';
import type { CameraProblem } from '@/services/appServices';
import { colors, radius } from '@/theme';

const CAMERA_PROBLEMS: Record<
  CameraProblem,
  { title: string; message: string }
> = {
  denied: {
    title: 'Camera access is off',
    message:
      'Gramsmith needs the camera to read a barcode, and keeps no pictures. Allow it in your settings, or find the food by name.',
  },
  unavailable: {
    title: 'The camera can’t be used',
    message: 'Type the digits under the barcode, or find the food by name.',
  },
};

export function BarcodeScanScreen({
  route,
  navigation,
}: ScreenProps<'BarcodeScan'>) {
  const params = addParams(route.params);
  const { scanner } = useServices();
  const isFocused = useIsFocused();
  const [cameraProblem, setCameraProblem] = useState<CameraProblem | null>(
    null,
  );
  const [typed, setTyped] = useState({ text: '', isWrong: false });
  const { lookup, lookUp, scanAgain } = useBarcodeLookup(food => {
    if (navigation.isFocused())
      navigation.replace('FoodDetail', { ...params, foodId: food.id });
  });

  function submitTyped() {
    const digits = barcodeDigits(typed.text);
    return isBarcode(digits)
      ? lookUp(digits)
      : setTyped({ ...typed, isWrong: true });
  }

  function stage() {
    if (lookup?.status === 'asking')
      return <Waiting message={`Looking up ${lookup.digits}`} />;
    if (lookup) {
      const { digits: barcode } = lookup;
      const isMiss = lookup.status === 'missing';
      return (
        <Blank
          icon={isMiss ? 'help-circle' : 'cloud-off'}
          title={
            isMiss ? 'Not found – create custom food?' : DATABASE_UNREACHABLE
          }
          message={`Barcode ${barcode}`}>
          {!isMiss && (
            <ActionButton label="Try again" onPress={() => lookUp(barcode)} />
          )}
          <ActionButton
            kind={isMiss ? 'solid' : 'outline'}
            label="Create custom food"
            onPress={() =>
              navigation.replace('FoodEditor', { ...params, barcode })
            }
          />
          <ActionButton kind="plain" label="Scan another" onPress={scanAgain} />
        </Blank>
      );
    }
    if (cameraProblem) {
      return (
        <Blank icon="camera-off" {...CAMERA_PROBLEMS[cameraProblem]}>
          <ActionButton
            icon="search"
            label="Search by name"
            onPress={() => navigation.popTo('FoodSearch', params)}
          />
          {cameraProblem === 'denied' && scanner.openSettings && (
            <ActionButton
              kind="outline"
              label="Open settings"
              onPress={scanner.openSettings}
            />
          )}
          <ActionButton
            kind="plain"
            label="Try the camera again"
            onPress={() => setCameraProblem(null)}
          />
        </Blank>
      );
    }
    return (
      <>
        <View style={styles.viewfinder}>
          {isFocused && (
            <scanner.View onCode={lookUp} onProblem={setCameraProblem} />
          )}
          <View style={styles.guide} />
        </View>
        <Text variant="small" tone="quiet" centred>
          Hold the barcode inside the frame.
        </Text>
      </>
    );
  }

  return (
    <Screen
      title="Scan a barcode"
      pinned={
        <Row top>
          <Column fills>
            <TextField
              label="Barcode digits"
              labelHidden
              placeholder="Scan, or type the digits"
              inputMode="numeric"
              value={typed.text}
              problem={typed.isWrong ? NOT_A_BARCODE : null}
              onChangeText={text => setTyped({ text, isWrong: false })}
              onSubmit={submitTyped}
            />
          </Column>
          <ActionButton kind="outline" label="Look up" onPress={submitTyped} />
        </Row>
      }>
      {stage()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    aspectRatio: 1,
    maxHeight: 420,
    width: '100%',
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.scrim,
  },
  guide: {
    position: 'absolute',
    top: '28%',
    bottom: '28%',
    left: '10%',
    right: '10%',
    borderWidth: 3,
    borderColor: colors.brand,
    borderRadius: radius.card,
  },
});
