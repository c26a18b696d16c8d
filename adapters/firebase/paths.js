export const getRecordsPath = (userId) => `users/${userId}/records`;
export const getHeadPath = (userId) => `users/${userId}/sync/head`;
