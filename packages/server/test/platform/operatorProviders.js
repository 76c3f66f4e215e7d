// A provider module such as an operator would write. It reports each call on stdout.
function reportCall(operation, fields) {
  console.log(JSON.stringify({ operation, ...fields }));
}

function createOperation(operation, result = {}) {
  return async request => {
    reportCall(operation, request);
    // Long enough for a test to send SIGTERM while a request is in progress.
    await new Promise(resolve => setTimeout(resolve, 300));
    return { status: 'succeeded', providerRef: request.key, ...result };
  };
}

export const payments = {
  createForm: async () => ({ url: 'https://pay.example.com' }),
  saveMethod: createOperation('saveMethod', {
    kind: 'card',
    brand: 'Visa',
    last4: '1111',
  }),
  removeMethod: createOperation('removeMethod'),
  authorize: createOperation('authorize', {
    expiresAt: new Date(Date.now() + 7 * 86_400_000),
  }),
  capture: createOperation('capture'),
  release: createOperation('release'),
  charge: createOperation('charge'),
  refund: createOperation('refund'),
};
export const mail = {
  sendMail: async message => reportCall('sendMail', message),
};
export const sms = { sendSms: async message => reportCall('sendSms', message) };
export const push = {
  sendPush: async (_device, message) => reportCall('sendPush', message),
};
