import { StyleSheet } from 'react-native';
import { Touchable } from '@/components/forms/Touchable';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { useAppNavigation } from '@/navigation/routes';
import { colors, radius, size, space } from '@/theme';
import { Hint } from './Hint';

export function SyncLine({ onlyIfNotable }: { onlyIfNotable?: boolean }) {
  const navigation = useAppNavigation();
  const { icon, summary, isNotable } = useSyncStatus();
  if (onlyIfNotable && !isNotable) return null;
  return (
    <Touchable
      onPress={() => navigation.navigate('SyncStatus')}
      style={[styles.line, isNotable && styles.notable]}>
      <Hint icon={icon}>{summary}</Hint>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: {
    justifyContent: 'center',
    minHeight: size.target,
    paddingHorizontal: space.ms,
    borderRadius: radius.control,
  },
  notable: { backgroundColor: colors.well },
});
