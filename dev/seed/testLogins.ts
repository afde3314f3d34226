export const TEST_LOGINS = {
  fresh: {
    phone: '+919000000001',
    description: 'approved, no trips yet',
    name: 'Test Driver One',
    vehicleReg: 'UP78ER1001',
    isApproved: true,
  },
  experienced: {
    phone: '+919000000002',
    description: 'approved, two months of history',
    name: 'Test Driver Two',
    vehicleReg: 'UP78ER1002',
    isApproved: true,
  },
  pending: {
    phone: '+919000000003',
    description: 'awaiting approval',
    name: 'Test Driver Three',
    vehicleReg: 'UP78ER1003',
    isApproved: false,
  },
};
