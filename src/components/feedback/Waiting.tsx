import { ActivityIndicator, StyleSheet } from 'react-native';
import { Row } from '@/components/layout/Stacks';
import { Text } from '@/components/layout/Text';
import { colors, size } from '@/theme';

export function Waiting({ message }: { message: string }) {
  return (
    <Row role="status" style={styles.row}>
      <ActivityIndicator aria-hidden color={colors.action} />
      <Text variant="small" tone="quiet">
        {message}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center', minHeight: size.target },
});
