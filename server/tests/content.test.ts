import { beforeEach, afterAll, describe, expect, it } from 'vitest';
import { connectDatabase } from '../src/database/connection';
import { readSeedContent } from '../src/features/content/readSeedContent';
import type { Content } from '../src/features/content/schemas';
import { seedContent } from '../src/features/content/seedContent';
import { createLogger } from '../src/logger';
import { CONTENT_DIRECTORY } from '../src/paths';
import { setUpTestApi } from './support/testApi';
import { TestClient } from './support/TestClient';

const api = await setUpTestApi();
const client = await api.registerUser();
const seed = await readSeedContent(CONTENT_DIRECTORY);
const database = connectDatabase(api.database.url, createLogger('silent'));
const { query, migrate } = api.database;

beforeEach(async () => {
  await query('TRUNCATE parameter_ranges, products, guides, problem_guides, content_seeds CASCADE');
  await migrate();
});

afterAll(() => database.$client.end());

async function getContent(): Promise<Content> {
  return (await client.sendRequest('get', '/content').expect(200)).body;
}

async function getEtag() {
  return (await client.sendRequest('get', '/content')).headers.etag!;
}

function seedProducts(products: Content['products']) {
  return database.transaction((transaction) => seedContent(transaction, { ...seed, products }));
}

describe('GET /content', () => {
  it('returns the seed files in their order', async () => {
    expect(await getContent()).toEqual(seed);
  });

  it.each(['gzip', 'identity'])('answers 304 to its ETag with encoding %s', async (encoding) => {
    const headers = {
      'If-None-Match': await getEtag(),
      'Accept-Encoding': encoding,
      'Cache-Control': 'no-cache',
    };

    await client.sendRequest('get', '/content').set(headers).expect(304);
  });

  it('is compressed', async () => {
    await client.sendRequest('get', '/content').expect('Content-Encoding', 'gzip');
  });

  it('delivers an SQL edit to a client that holds the earlier ETag', async () => {
    const etag = await getEtag();
    await query(`UPDATE parameter_ranges SET ideal_high = 7.6 WHERE parameter = 'ph'`);

    const { body } = await client
      .sendRequest('get', '/content')
      .set('If-None-Match', etag)
      .expect(200);

    expect(body.parameterRanges[0]).toMatchObject({ parameter: 'ph', idealHigh: 7.6 });
  });
});

describe('an invalid edit', () => {
  const REMOVE_STEP_TITLE = `UPDATE guides SET steps = steps #- '{0,title}'`;

  it.each([
    REMOVE_STEP_TITLE,
    `UPDATE products SET dose_amount = 'NaN'`,
    `DELETE FROM parameter_ranges WHERE parameter = 'ph'`,
    `UPDATE products SET effect_per_dose = NULL, effect_parameter = NULL WHERE id = 'ph-up'`,
    'TRUNCATE products CASCADE',
    'TRUNCATE guides CASCADE',
  ])('is not served: %s', async (statement) => {
    await query(statement);

    expect(await getContent()).toEqual(seed);
  });

  it('leaves a new process serving the last valid edit', async () => {
    await query(`UPDATE products SET name = 'From the editor'`);
    const expectedContent = await getContent();
    await query(REMOVE_STEP_TITLE);

    const secondClient = new TestClient((await api.startInstance()).url, client.session);

    await secondClient.sendRequest('get', '/content').expect(200, expectedContent);
  });

  it('is logged with its path', async () => {
    await query(`UPDATE guides SET steps = steps #- '{1,body}'`);

    await getContent();

    expect(api.getLog()).toContain('guides[0].steps[1].body');
  });

  it('is served once it is corrected', async () => {
    await query(REMOVE_STEP_TITLE);
    await getContent();

    await query(`UPDATE guides SET steps = jsonb_set(steps, '{0,title}', '"Corrected"')`);

    expect((await getContent()).guides[0]?.steps[0]?.title).toBe('Corrected');
  });

  it('does not fail a migration', async () => {
    await query(REMOVE_STEP_TITLE);

    await expect(migrate()).resolves.toBeUndefined();
  });
});

describe('seeding', () => {
  const renamedProducts = seed.products.map((product) => ({ ...product, name: 'From the seed' }));

  it('updates unedited rows from a changed seed', async () => {
    await seedProducts(renamedProducts);

    expect((await getContent()).products).toEqual(renamedProducts);
  });

  it('keeps an edited row, even when its seed changes', async () => {
    await query(`UPDATE products SET name = 'From the editor' WHERE id = 'ph-up'`);

    await seedProducts(renamedProducts);

    expect((await getContent()).products.find(({ id }) => id === 'ph-up')?.name).toBe(
      'From the editor',
    );
  });

  it('does not restore a deleted row', async () => {
    await query('DELETE FROM care_steps WHERE id = $1', [seed.careSteps[0]?.id]);

    await migrate();

    expect((await getContent()).careSteps).toEqual(seed.careSteps.slice(1));
  });

  it('adds a new entry', async () => {
    const products = [...seed.products, { ...seed.products[0]!, id: 'new-product' }];

    await seedProducts(products);

    expect((await getContent()).products).toEqual(products);
  });

  it('can run concurrently', async () => {
    await Promise.all([migrate(), migrate()]);

    expect(await getContent()).toEqual(seed);
  });
});

describe('the database refuses', () => {
  it.each([
    [`UPDATE products SET dose_amount = 0`, 'products_dose_amount_check'],
    [`UPDATE products SET effect_parameter = NULL`, 'products_effect_pair_check'],
    [`UPDATE parameter_ranges SET ideal_low = ideal_high + 1`, 'parameter_ranges_order_check'],
    [`UPDATE care_tasks SET guide_id = 'unknown'`, 'foreign key'],
    [
      `UPDATE guides SET steps = jsonb_set(steps, '{0,productId}', '"unknown"')`,
      'productId "unknown"',
    ],
    [
      `UPDATE problem_guides SET nodes = jsonb_set(nodes, '{0,answers,0,nodeId}', '"unknown"')`,
      'nodeId "unknown"',
    ],
    [`DELETE FROM care_tasks WHERE id = 'rinse-filters'`, 'taskId "rinse-filters"'],
    [`DELETE FROM products WHERE id = 'antifoam'`, 'productId "antifoam"'],
  ])('%s', async (statement, expectedMessage) => {
    await expect(query(statement)).rejects.toThrow(expectedMessage);
  });
});
