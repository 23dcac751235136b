import { MOMENTS, type Moment } from '@/dev/sampleSeason/moments';

import { FAULT_KINDS } from './faults';
import { createHtmlReply, type Reply } from './http';

function renderForm(action: string, content: string): string {
  return `<form method="post" action="/dev/${action}">${content}</form>`;
}

export function createControlPageReply(currentMoment: Moment, nowMs: number): Reply {
  const momentButtons = MOMENTS.map(
    (moment) => `<button name="moment" value="${moment}">${moment}</button>`,
  );
  const faultOptions = FAULT_KINDS.map((kind) => `<option>${kind}</option>`);
  const sections = [
    `<p>Moment: <b>${currentMoment}</b>. Clock: ${new Date(nowMs).toUTCString()}.</p>`,
    '<h2>Moments</h2>',
    renderForm('moment', momentButtons.join('')),
    renderForm('step', '<button>Step the match day</button>'),
    '<h2>Faults</h2>',
    renderForm(
      'fault',
      `<label>Kind <select name="kind">${faultOptions.join('')}</select></label>
       <label>Path <input name="path" placeholder="every path"></label>
       <label>Count <input name="count" type="number" min="1" placeholder="unlimited"></label>
       <button>Set fault</button>`,
    ),
    renderForm('clear-faults', '<button>Clear faults</button>'),
    '<h2>Account</h2>',
    renderForm('expire-access-tokens', '<button>Expire access tokens</button>'),
    renderForm('revoke-session', '<button>Revoke the session</button>'),
    '<h2>Server</h2>',
    renderForm('reset', '<button>Reset</button>'),
    '<p><a href="/dev/requests">Request log</a></p>',
  ];
  return createHtmlReply(200, 'Fake game server', sections.join('\n'));
}
