import { Card } from '../../components/Card';
import { Text } from '../../components/Text';

export function WhatIsErased() {
  return (
    <Card title="What is erased">
      <Text>
        The sign-in, profile, measurements, photo and setcard, with all contracts, offers, payments, bookings,
        invitations, nutrition advice and messages.
      </Text>
      <Text variant="strong">This cannot be undone.</Text>
    </Card>
  );
}
