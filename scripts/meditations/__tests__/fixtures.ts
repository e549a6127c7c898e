export function buildManifestEntry(id, fields) {
  return {
    id,
    title: `Guided Meditation: Breath ${id}`,
    teacher: 'Sample Teacher',
    durationSec: 600,
    audioUrl: `https://audio.invalid/${id}.mp3`,
    sourceUrl: `https://audio.invalid/${id}`,
    publisher: 'Sample Publisher',
    license: 'CC-BY-NC-ND-4.0',
    ...fields,
  };
}

export function buildFeedItem(
  id,
  { title = `Guided Meditation: Breath ${id}`, description = '', duration = '10:00' } = {},
) {
  return `
    <item>
      <title>Sample Teacher: ${title}</title>
      <link>https://audio.invalid/${id}</link>
      <description>${description}</description>
      <guid isPermaLink="false">feed-${id}</guid>
      <enclosure url="http://www.audio.invalid//${id}.mp3?rss=" type="audio/mpeg"/>
      <itunes:author>Sample Teacher</itunes:author>
      <itunes:duration>${duration}</itunes:duration>
    </item>`;
}

export function buildFeed(...items) {
  return `<?xml version="1.0" encoding="utf-8"?>
    <rss xmlns:itunes="http://www.itunes.com/dtds/podcast-1.0.dtd" version="2.0">
      <channel>
        <title>Sample Publisher</title>
        <link>https://audio.invalid/</link>
        <copyright>Creative Commons Attribution-NonCommercial-NoDerivatives 4.0</copyright>
        ${items.join('')}
      </channel>
    </rss>`;
}
