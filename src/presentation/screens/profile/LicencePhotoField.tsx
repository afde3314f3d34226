import { Image } from 'expo-image';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { pickPhoto, recoverPendingPhoto, type PhotoSource } from '../../../infrastructure/photoPicker';
import { Button } from '../../../shared/components/button';
import { Card } from '../../../shared/components/card';
import { FieldError } from '../../../shared/components/form';
import { layoutStyles, Row } from '../../../shared/components/layout';
import { AppText } from '../../../shared/components/text';
import { useText } from '../../../shared/i18n/TextContext';
import { RADIUS } from '../../../shared/theme/tokens';
import { RefusalNotice } from '../../components/RefusalNotice';
import { useAction } from '../../hooks/useAction';

interface LicencePhotoFieldProps {
  /** Base64. Empty when a photo is still required; null when the stored one is kept. */
  photo: string | null;
  problem: string | undefined;
  onBeforePick(): void;
  onChange(photo: string): void;
}

export function LicencePhotoField({
  photo,
  problem,
  onBeforePick,
  onChange,
}: LicencePhotoFieldProps): ReactElement {
  const { profile } = useText();
  const load = useAction(async (pendingPhoto: Promise<string | null>) => {
    const loaded = await pendingPhoto;
    if (loaded) onChange(loaded);
  });
  const recoverPhoto = useEffectEvent(() => load.run(recoverPendingPhoto()));
  useEffect(() => void recoverPhoto(), []);

  function choosePhoto(source: PhotoSource): void {
    onBeforePick();
    void load.run(pickPhoto(source));
  }

  return (
    <Card title={profile.licence}>
      {photo ? (
        <Image
          source={{ uri: `data:image/jpeg;base64,${photo}` }}
          accessible
          accessibilityLabel={profile.licence}
          contentFit="contain"
          cachePolicy="none"
          style={styles.preview}
        />
      ) : (
        <AppText color="secondary">{photo === null ? profile.licenceKept : profile.licenceHint}</AppText>
      )}
      <Row style={layoutStyles.wrap}>
        <Button
          label={profile.takePhoto}
          icon="camera"
          kind="tonal"
          style={layoutStyles.grow}
          onPress={() => choosePhoto('camera')}
        />
        <Button
          label={profile.choosePhoto}
          icon="image"
          kind="tonal"
          style={layoutStyles.grow}
          onPress={() => choosePhoto('gallery')}
        />
      </Row>
      <RefusalNotice refusal={load.refusal} />
      <FieldError problem={problem} />
    </Card>
  );
}

const styles = StyleSheet.create({
  preview: { height: 150, borderRadius: RADIUS.field },
});
