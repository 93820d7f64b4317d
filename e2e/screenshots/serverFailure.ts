export const SERVER_FAILURE = {
  status: 500,
  json: { code: 'internal', message: 'Something went wrong on our side.' },
};
