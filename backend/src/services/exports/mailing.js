import {EXPORT_FORMATS} from '../../../../common/exportFormats.js';
import {UserError} from '../../errors.js';

const UNREACHABLE = 'The mail service could not be reached.';

function toMessage({owner, note, format}, file, to) {
  const opening = `${owner.name} has sent you the attached export: ${file.title}.`;
  return {
    to,
    replyTo: {name: owner.name, address: owner.email},
    subject: file.title,
    text: note ? `${opening}\n\n${note}\n` : `${opening}\n`,
    attachments: [
      {
        filename: file.name,
        content: file.content,
        contentType: EXPORT_FORMATS[format].mediaType,
      },
    ],
  };
}

const rejectionOf = addresses =>
  `The mail service rejected ${addresses.join(', ')}.`;

function explain(error, recipients) {
  if (error instanceof UserError) {
    return error.message;
  }
  if (error.rejected?.length > 0) {
    return rejectionOf(recipients);
  }
  return error.response
    ? `The mail service refused the message: ${error.response}`
    : UNREACHABLE;
}

// Mails those who have not had the file yet. Gives {accepted, error}.
export async function mailExport(mailer, job, file) {
  const waiting = job.recipients.filter(to => !job.delivered.includes(to));
  try {
    const info = await mailer.send(toMessage(job, file, waiting));
    // The envelope keeps their order, but may spell a domain in Punycode.
    const rejected = waiting.filter((_, index) =>
      info.rejected.includes(info.envelope.to[index]),
    );
    return {
      accepted: waiting.filter(to => !rejected.includes(to)),
      error:
        rejected.length > 0
          ? `${rejectionOf(rejected)} The other recipients have the e-mail.`
          : null,
    };
  } catch (error) {
    return {error: explain(error, waiting)};
  }
}
