import { buildEmptySkillFields, getEntryItemId } from '@midpath/core';
import { act, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { Provider } from 'react-redux';
import { BUILT_IN_SKILLS } from '@content/skills';
import { FakeServer } from '@dev/fakes/FakeServer';
import { HeadlessPhone } from '@dev/fakes/HeadlessPhone';
import { buildSeedRow } from '@dev/sampleData/seedRow';
import { createTestServices } from '@tests/support/createTestServices';
import { seedAccount } from '@tests/support/seedAccount';
import { VoiceCheckInBadge } from '../VoiceCheckInBadge';

const [SPOKEN_SKILL, OTHER_SKILL] = BUILT_IN_SKILLS;

function buildCheckInRows(context) {
  return [
    buildSeedRow(context, 'entrySkills', getEntryItemId(context.today, SPOKEN_SKILL.id), {
      ...buildEmptySkillFields(context.today, SPOKEN_SKILL),
      rating: 6,
      voiceCheckIns: [{ rating: 6, previousRating: null, checkedInAt: context.now }],
    }),
  ];
}

it('does not render again when another skill is rated', async () => {
  const server = new FakeServer();
  const { uid, today } = await seedAccount(server, { buildExtraRows: buildCheckInRows });
  const phone = new HeadlessPhone(createTestServices(server));
  await phone.launch();
  await phone.signIn(uid);
  const onRender = jest.fn();
  render(
    <Provider store={phone.store}>
      <Profiler id="badge" onRender={onRender}>
        <VoiceCheckInBadge date={today} />
      </Profiler>
    </Provider>,
  );
  await screen.findByRole('button', { name: 'Voice check-in' });
  onRender.mockClear();

  await act(() => phone.saveAnswer(today, { type: 'skill', skill: OTHER_SKILL, rating: 4 }));
  phone.sessionManager.stop();

  expect(onRender).not.toHaveBeenCalled();
});
