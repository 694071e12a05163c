import {
  buildEmailUrl,
  buildHomepageUrl,
  buildPhoneUrl,
  formatCoordinates,
  formatHomepage,
  type LocationFields,
} from '@pinfold/domain';
import { useSetting } from '@pinfold/features/settings';
import { useServices } from '@pinfold/services';
import { Card, Icon, spacing, Text, Touchable, useShowSnackbar, type Glyph } from '@pinfold/ui';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Copy from 'lucide-react-native/icons/copy';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Globe from 'lucide-react-native/icons/globe';
import Mail from 'lucide-react-native/icons/mail';
import MapGlyph from 'lucide-react-native/icons/map';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useOpenUrl } from '../hooks/useOpenUrl';

interface ContactCardProps {
  location: Pick<LocationFields, 'homepage' | 'phone' | 'email' | 'latitude' | 'longitude'>;
  onShowOnMap?: () => void;
}

export function ContactCard({ location, onShowOnMap }: ContactCardProps): ReactElement {
  const { clipboard } = useServices();
  const showSnackbar = useShowSnackbar();
  const coordinateText = formatCoordinates(location, useSetting('coordinateFormat'));
  const { homepage, phone, email } = location;
  const homepageUrl = homepage && buildHomepageUrl(homepage);

  function copyCoordinates(): void {
    clipboard.writeText(coordinateText);
    showSnackbar('Coordinates copied');
  }

  return (
    <Card>
      {homepageUrl && (
        <LinkRow
          glyph={Globe}
          purpose="Open website"
          text={formatHomepage(homepage)}
          url={homepageUrl}
        />
      )}
      {phone && <LinkRow glyph={Phone} purpose="Call" text={phone} url={buildPhoneUrl(phone)} />}
      {email && <LinkRow glyph={Mail} purpose="E-mail" text={email} url={buildEmailUrl(email)} />}
      <ContactRow
        label={`Copy coordinates ${coordinateText}`}
        glyph={Crosshair}
        text={coordinateText}
        trailingGlyph={Copy}
        onPress={copyCoordinates}
      />
      {onShowOnMap && (
        <ContactRow
          glyph={MapGlyph}
          text="Show on map"
          trailingGlyph={ChevronRight}
          onPress={onShowOnMap}
        />
      )}
    </Card>
  );
}

interface LinkRowProps {
  glyph: Glyph;
  purpose: string;
  text: string;
  url: string;
}

function LinkRow({ glyph, purpose, text, url }: LinkRowProps): ReactElement {
  const openUrl = useOpenUrl();

  return (
    <ContactRow
      role="link"
      label={`${purpose} ${text}`}
      glyph={glyph}
      text={text}
      trailingGlyph={ArrowUpRight}
      onPress={() => openUrl(url)}
    />
  );
}

interface ContactRowProps {
  role?: 'button' | 'link';
  label?: string;
  glyph: Glyph;
  text: string;
  trailingGlyph: Glyph;
  onPress: () => void;
}

function ContactRow({
  role = 'button',
  label,
  glyph,
  text,
  trailingGlyph,
  onPress,
}: ContactRowProps): ReactElement {
  return (
    <Touchable role={role} aria-label={label} onPress={onPress} style={styles.row}>
      <Icon glyph={glyph} color="primary" />
      <Text numberOfLines={2} style={styles.text}>
        {text}
      </Text>
      <Icon glyph={trailingGlyph} size={18} color="controlBorder" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: 14 },
  text: { flex: 1, minWidth: 0 },
});
