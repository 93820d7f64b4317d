import { describe, expect, it } from 'vitest';

import { isEnglishText } from './detect-english';

describe('isEnglishText', () => {
  it.each([
    'I think peple shoud lern diferent thing becuse it make they more sucesful in there carrer.',
    'The gRPC rollout on Kubernetes raised p99 latency, so Priyanka reverted the Istio sidecar.',
    'Thanks!',
  ])('accepts %j', (text) => {
    expect(isEnglishText(text)).toBe(true);
  });

  it.each([
    'Bonjour, je vous écris pour confirmer la date de notre prochaine réunion importante.',
    'Ich schreibe Ihnen, weil das Meeting mit dem Team am Montag nicht stattfinden kann.',
    'Le escribo para confirmar la fecha de la próxima reunión con el director general.',
    'Ik was in het park en we hebben het over de plannen van het team gehad.',
    '我写信是为了确认我们下次会议的日期。',
    'asdf qwer zxcv hjkl uiop sdfg wert xcvb',
    '1234 5678 !!!',
  ])('rejects %j', (text) => {
    expect(isEnglishText(text)).toBe(false);
  });
});
