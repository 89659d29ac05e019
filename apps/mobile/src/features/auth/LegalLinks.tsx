import type { ReactNode } from 'react';

import { Button, Row } from '../../ui';
import { useOpenLink, useServerConfig } from '../data';

export function LegalLinks(): ReactNode {
  const config = useServerConfig();
  const openLink = useOpenLink();
  if (!config) return null;
  return (
    <Row justify="center" wrap>
      <Button label="Terms" variant="plain" small onPress={() => openLink(config.termsUrl)} />
      <Button label="Privacy" variant="plain" small onPress={() => openLink(config.privacyUrl)} />
    </Row>
  );
}
