import { fireEvent, screen } from '@testing-library/react-native';
import { pressControl } from '../../dev/testing/pressControl';
import { advanceTime, renderApp } from '../../dev/testing/renderApp';

async function fillTubForm(volumeText: string) {
  fireEvent.changeText(screen.getByLabelText('Water volume'), volumeText);
  await pressControl('radio', 'Chlorine');
}

describe('the first tub', () => {
  it('shows no error for an incomplete volume that is still being typed', async () => {
    await renderApp();

    await fillTubForm('15');

    expect(screen.queryByText('Volume must be 200–5000 L')).toBeNull();
  });

  it('refuses a future fill date', async () => {
    await renderApp();
    await fillTubForm('1500');
    await pressControl('button', /Last filled/);

    fireEvent.changeText(screen.getByTestId('date-picker'), new Date(2027, 0, 14).toISOString());
    await advanceTime(1000);

    expect(screen.getByText("The fill date can't be in the future")).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save tub' })).toBeDisabled();
  });

  it('reports a failed save and keeps the typed volume', async () => {
    const { services } = await renderApp();
    await fillTubForm('1500');
    services.storage.shouldFailWrite = () => true;

    await pressControl('button', 'Save tub');

    expect(screen.getByText(/couldn't be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Water volume')).toHaveDisplayValue('1500');
  });

  it('adopts the unit of the volume for the account', async () => {
    const { serverAccount } = await renderApp();
    await pressControl('radio', 'US gallons');
    await fillTubForm('400');

    await pressControl('button', 'Save tub');

    expect(serverAccount.records.listRecords('settings')).toMatchObject([{ units: 'imperial' }]);
  });
});
