import { screen } from 'expo-router/testing-library';
import { pressControl, renderInspection } from '@/test/support/renderApp';

const CONNECTION_STRING = 'postgres://app:correct-horse-7@db.example.com/orders';

describe('Inspect', () => {
  test('masks a secret in the collapsed input and in decoded content', async () => {
    await renderInspection('{"user":"app","password":"correct-horse-7"}');

    expect(screen.queryByText(/correct-horse-7/)).toBeNull();
  });

  test('shows the raw input unchanged when it is expanded', async () => {
    await renderInspection(`"${CONNECTION_STRING}",`);

    await pressControl(/^Raw input/);

    expect(screen.getByText(`"${CONNECTION_STRING}",`)).toBeOnTheScreen();
  });
});

describe('Card Detail', () => {
  test('masks a secret until it is revealed', async () => {
    await renderInspection(CONNECTION_STRING);
    await pressControl('Connection string');
    expect(screen.queryByText(/correct-horse-7/)).toBeNull();

    await pressControl('Reveal Password');

    expect(screen.getByText('correct-horse-7')).toBeOnTheScreen();
  });

  test('copies the real value of a masked secret', async () => {
    const { services } = await renderInspection(CONNECTION_STRING);
    await pressControl('Connection string');

    await pressControl('Copy Password');

    expect(await services.clipboard.readText()).toBe('correct-horse-7');
  });
});

describe('Home', () => {
  test('masks a password, also after it is inspected on its own', async () => {
    await renderInspection('postgres://app:correct-horse-7@db.example.com/orders');
    await pressControl(/^Connection/);
    await pressControl(/^Inspect this: Password/);

    for (let screenCount = 0; screenCount < 3; screenCount += 1) await pressControl('Back');

    expect(screen.getAllByRole('button', { name: /, Now, / })).toHaveLength(2);
    expect(screen.queryByText(/correct-horse/)).toBeNull();
  });

  test('masks what is decoded from a password that was inspected on its own', async () => {
    await renderInspection(`postgres://app:${btoa('correct horse battery')}@db.example.com/orders`);
    await pressControl(/^Connection/);
    await pressControl(/^Inspect this: Password/);
    await pressControl(/^Base64/);
    await pressControl(/^Inspect this: Decoded/);

    for (let screenCount = 0; screenCount < 5; screenCount += 1) await pressControl('Back');

    expect(screen.getAllByRole('button', { name: /, Now, / })).toHaveLength(3);
    expect(screen.queryByText(/correct horse/)).toBeNull();
  });
});
