import type { Picture } from '@midpath/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreen } from '@/components/layout';
import { Card, ChipGroup, Separated, Text, VStack } from '@/components/ui';
import type { ScreenProps } from '@/hooks';
import { EMOTIONS, type Emotion } from '@content/lessons';
import { PictureCard } from '../picture/PictureCard';

function EmotionDetails({ emotion }: { emotion: Emotion }): ReactElement {
  const { t } = useTranslation('skillGuides');
  const { name, opposite } = emotion;
  const sections = [
    { title: t('emotions.fitsWhen'), text: emotion.fitsWhen },
    { title: t('emotions.urge'), text: emotion.urge },
    { title: t('emotions.effectiveAction'), text: emotion.effectiveAction },
    { title: t('emotions.opposite'), text: opposite?.action ?? t('emotions.noOpposite') },
  ];
  const picture: Picture | null = opposite && {
    drawingId: 'opposites',
    tone: 'success',
    description: t('emotions.picture.description', { name, ...opposite }),
    icons: [emotion.icon],
    labels: [
      { title: name, detail: t('emotions.picture.condition') },
      { title: opposite.urgeLabel, detail: t('emotions.picture.urge') },
      { title: opposite.actionLabel, detail: t('emotions.picture.opposite') },
    ],
  };

  return (
    <>
      {picture && <PictureCard picture={picture} />}
      <Card title={name} accessory={emotion.otherNames}>
        <Separated>
          {sections.map(({ title, text }) => (
            <VStack key={title} accessible gap="xs">
              <Text variant="overline" tone="emotion">
                {title}
              </Text>
              <Text>{text}</Text>
            </VStack>
          ))}
        </Separated>
      </Card>
    </>
  );
}

export function EmotionGuideScreen({ route }: ScreenProps<'EmotionGuide'>): ReactElement {
  const { t } = useTranslation('skillGuides');
  const [emotionId, setEmotionId] = useState(route.params?.emotionId ?? 'fear');
  const emotion = EMOTIONS.find(({ id }) => id === emotionId);
  return (
    <StackScreen title={t('emotions.title')} subtitle={t('emotions.subtitle')}>
      <ChipGroup
        label={t('emotions.picker')}
        options={EMOTIONS.map(({ id, name }) => ({ value: id, label: name }))}
        value={emotionId}
        onChange={setEmotionId}
      />
      {emotion && <EmotionDetails emotion={emotion} />}
    </StackScreen>
  );
}
