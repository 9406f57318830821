import { fireEvent, screen, within } from '@testing-library/react-native';
import { buildDose, buildTest, buildTub, getHoursAgo } from '../../dev/testing/fixtures';
import { pressControl } from '../../dev/testing/pressControl';
import { renderApp } from '../../dev/testing/renderApp';

const tub = buildTub();
const latestTest = buildTest({ tubId: tub.id, ph: 7, totalAlkalinity: 90 });

async function openHistory(records: Parameters<typeof renderApp>[0] = {}) {
  const app = await renderApp({ tubs: [tub], tests: [latestTest], ...records });
  await pressControl('tab', 'History');
  return app;
}

describe('HistoryScreen', () => {
  it('speaks the level of each reading of a test', async () => {
    await openHistory();

    const name = 'Test, Today, 18:00. pH 7.0, low. Alkalinity 90, ideal';
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  it('charts the parameter of the Dashboard tile that opened it', async () => {
    await openHistory();
    await pressControl('tab', 'Home');

    await pressControl('button', /^Alkalinity 90/);
    await pressControl('button', 'See the trend');

    expect(screen.getByRole('img', { name: /^Alkalinity chart/ })).toBeOnTheScreen();
  });

  it('adds older readings to the chart for a longer time range', async () => {
    const olderTest = buildTest({ tubId: tub.id, ph: 7.4, testedAt: getHoursAgo(300 * 24) });
    await openHistory({ tests: [latestTest, olderTest] });

    await pressControl('radio', 'Year');

    expect(screen.getByRole('img', { name: /2 readings in the last year/ })).toBeOnTheScreen();
  });

  it('says when a parameter has no reading in the time range', async () => {
    await openHistory();

    await pressControl('radio', 'Calcium');

    expect(screen.getByText(/^Calcium hasn't been tested in the last 3 months/)).toBeOnTheScreen();
  });

  it('keeps the logged amount when the correction is not a number', async () => {
    const dose = buildDose('ph-up', { tubId: tub.id, amount: 10 });
    const { serverAccount } = await openHistory({ doses: [dose] });
    await pressControl('button', /^Dose, Today/);

    fireEvent.changeText(screen.getByLabelText('Amount added'), 'lots');
    await pressControl('button', 'Save amount');

    expect(screen.getByText(/^Amount must be a number/)).toBeOnTheScreen();
    expect(serverAccount.records.listRecords('doses')).toMatchObject([{ amount: 10 }]);
  });

  it('shows a failed correction inside the sheet', async () => {
    const { services } = await openHistory({ doses: [buildDose('ph-up', { tubId: tub.id })] });
    await pressControl('button', /^Dose, Today/);
    services.storage.shouldFailWrite = () => true;

    fireEvent.changeText(screen.getByLabelText('Amount added'), '12');
    await pressControl('button', 'Save amount');

    const sheet = within(screen.getByLabelText('pH Up'));
    expect(sheet.getByText(/^That couldn't be saved/)).toBeOnTheScreen();
  });

  it('says when the export cannot be shared', async () => {
    const { services } = await openHistory();
    jest.mocked(services.shareFile).mockRejectedValue(new Error('No share target'));

    await pressControl('button', 'Export history');

    expect(screen.getByText(/^Your history couldn't be shared/)).toBeOnTheScreen();
  });
});
