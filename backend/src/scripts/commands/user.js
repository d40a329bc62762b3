import {text} from 'node:stream/consumers';
import {Option} from 'commander';
import {describeScope} from '../../../../common/accountScope.js';
import {ROLES} from '../../../../common/roles.js';
import {
  accountSchema,
  emailSchema,
} from '../../../../common/schemas/accounts.js';
import {validated} from '../../errors.js';
import {
  inviteAgain,
  issueAccount,
  unlockAccount,
} from '../../services/accounts/administration.js';
import {withContext} from '../withContext.js';

const commaList = (list, earlier = []) => [
  ...earlier,
  ...list.split(',').filter(code => code.trim()),
];

// The line break that `echo` adds is no part of the password.
const readPassword = async () =>
  (await text(process.stdin)).replace(/\r?\n$/, '');

function printInvitation({email, invitation: {link, expiresAt, mailProblem}}) {
  console.log(
    mailProblem
      ? `Nothing was e-mailed, as ${mailProblem}. Pass this link on to ${email}.`
      : `This link was e-mailed to ${email}.`,
  );
  console.log(`It sets the password, once, until ${expiresAt}:\n${link}`);
}

async function add({rep, manages, passwordStdin, ...given}) {
  const fields = validated(accountSchema, {
    ...given,
    repCode: rep,
    managedRepCodes: manages,
  });
  const password = passwordStdin ? await readPassword() : undefined;
  const user = await withContext(context =>
    issueAccount(context, {...fields, password}),
  );
  console.log(
    `Issued ${user.email} (${ROLES[user.role].label}). ${describeScope(user)}`,
  );
  if (user.invitation) {
    printInvitation(user);
  }
}

function onAccount(service, email) {
  const which = validated(emailSchema, {email});
  return withContext(context => service(context, which));
}

export function define(command) {
  command
    .command('add')
    .description(
      'issue an account; without a password, print its invitation link',
    )
    .requiredOption('--email <address>', 'the address to sign in with')
    .requiredOption('--name <name>', "the person's name")
    .addOption(
      new Option('--role <role>', 'what the account sees and may do')
        .choices(Object.keys(ROLES))
        .makeOptionMandatory(),
    )
    .option('--rep <code>', "a rep's own code, imported or not")
    .option('--manages <codes>', "a manager's reps, as A,B", commaList)
    .option(
      '--areas <codes>',
      'areas for the "My areas" filter, as X,Y',
      commaList,
    )
    .option('--password-stdin', 'read the password from standard input')
    .action(add);

  command
    .command('unlock')
    .description('lift the lock that five failed sign-ins set')
    .argument('<email>')
    .action(async email => {
      const user = await onAccount(unlockAccount, email);
      console.log(`Unlocked ${user.email}. The account is ${user.state}.`);
    });

  command
    .command('invite')
    .description('print a new link that sets the password')
    .argument('<email>')
    .action(async email =>
      printInvitation(await onAccount(inviteAgain, email)),
    );
}
