import { PUBLISHERS } from '@domain/publishers';
import { Banner } from '@/components/feedback/Banner';
import { Waiting } from '@/components/feedback/Waiting';
import { Card } from '@/components/layout/Card';
import { Heading } from '@/components/layout/Heading';
import { Screen } from '@/components/layout/Screen';
import { Text } from '@/components/layout/Text';
import { DATABASE_UNREACHABLE } from '@/hooks/useFoodSearch';
import { useLoaded } from '@/hooks/useLoaded';
import { useAccount } from '@/hooks/useServices';

export function FoodSourcesScreen() {
  const sources = useLoaded(useAccount().backend.foodSources);
  const loaded = [...PUBLISHERS].filter(([source]) =>
    sources.value?.includes(source),
  );
  return (
    <Screen title="Food data">
      <Text variant="small" tone="quiet">
        Values are shown as each publisher gives them. Some count fibre in
        carbohydrate and some don’t, so the same food can differ between
        sources.
      </Text>
      {sources.isLoading && <Waiting message="Getting the sources" />}
      {sources.hasFailed && (
        <Banner
          isError
          message={DATABASE_UNREACHABLE}
          action={{ label: 'Retry', onPress: sources.retry }}
        />
      )}
      {loaded.map(([source, { label, credit, licence }]) => (
        <Card key={source} gap="xs">
          <Heading>{label}</Heading>
          <Text variant="small">{credit}</Text>
          <Text variant="small" tone="quiet">
            {licence}
          </Text>
        </Card>
      ))}
    </Screen>
  );
}
