import { BackendError } from '@/services/backend/Backend';
import { ServerBilling } from '../ServerBilling';

const RECEIPT = { store: 'googlePlay', token: 'own' };
const OTHER_ACCOUNT_RECEIPT = { store: 'googlePlay', token: 'other' };

function createBilling({ listReceipts, isActive = false }) {
  let active = isActive;

  async function callFunction(name, request) {
    if (name === 'verifyPurchase') {
      if (request !== RECEIPT) throw new BackendError('purchaseOnOtherAccount');
      active = true;
    }
    return { active };
  }

  return new ServerBilling(callFunction, { listReceipts });
}

it('restores a charge whose receipt never reached the server', async () => {
  const billing = createBilling({ listReceipts: async () => [RECEIPT] });

  expect(await billing.restore()).toEqual({ active: true });
});

it('restores a receipt that follows a refused one', async () => {
  const billing = createBilling({ listReceipts: async () => [OTHER_ACCOUNT_RECEIPT, RECEIPT] });

  expect(await billing.restore()).toEqual({ active: true });
});

it('reports why the only receipt was refused', async () => {
  const billing = createBilling({ listReceipts: async () => [OTHER_ACCOUNT_RECEIPT] });

  await expect(billing.restore()).rejects.toMatchObject({ reason: 'purchaseOnOtherAccount' });
});

it('restores a recorded plan while the phone’s store is unavailable', async () => {
  const listReceipts = () => Promise.reject(new BackendError('storeUnavailable'));

  expect(await createBilling({ listReceipts, isActive: true }).restore()).toEqual({ active: true });
});
