import type { OfferGroup, OfferKind } from '@tracker/core/catalogue';
import { useState, type ReactElement } from 'react';
import { Chip, Column, createStylesHook, radii, Row, spacing, Text } from '../../ui/index.ts';
import { ServiceLogo } from './ServiceLogo.tsx';

// Nearly every shop sells a popular title, so those lists start collapsed.
const KIND_DISPLAY: Record<OfferKind, { label: string; initialCount: number }> = {
  subscription: { label: 'Subscription', initialCount: Infinity },
  free: { label: 'Free', initialCount: Infinity },
  rent: { label: 'Rent', initialCount: 3 },
  buy: { label: 'Buy', initialCount: 3 },
};

interface OfferListProps {
  group: OfferGroup;
  memberServiceIds: number[];
}

export function OfferList({ group, memberServiceIds }: OfferListProps): ReactElement {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const { label, initialCount } = KIND_DISPLAY[group.kind];
  const offers = isExpanded ? group.offers : group.offers.slice(0, initialCount);
  const hiddenCount = group.offers.length - offers.length;
  return (
    <Column role="group" aria-label={label} gap="sm" style={styles.group}>
      <Text role="heading" aria-level={3} variant="label" color="textMuted">
        {label}
      </Text>
      <Row isWrapping gap="sm">
        {offers.map((offer) => (
          <Row key={offer.provider_id} gap="sm" style={styles.offer}>
            <ServiceLogo service={offer} />
            <Column style={styles.name}>
              <Text variant="label">{offer.provider_name}</Text>
              {memberServiceIds.includes(offer.provider_id) && (
                <Text variant="caption" color="accentText">
                  Your service
                </Text>
              )}
            </Column>
          </Row>
        ))}
        {hiddenCount > 0 && (
          <Chip
            label={`${hiddenCount} more`}
            trailingIcon="chevron-down"
            onPress={() => setIsExpanded(true)}
          />
        )}
      </Row>
    </Column>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  group: { maxWidth: '100%' },
  offer: {
    maxWidth: '100%',
    padding: spacing.xs,
    paddingRight: spacing.md,
    borderRadius: radii.md + spacing.xs,
    backgroundColor: colors.surface,
  },
  name: { flexShrink: 1 },
}));
