import type * as z from 'zod';
import type {Language} from '../common/language';
import {formatErrorReason, type ErrorCode, type ErrorDetails} from './errors';

type Issue = z.core.$ZodRawIssue;

function classifyTypeIssue(input: unknown, expected: string): ErrorCode {
  if (input === undefined || input === null) {
    return 'value_required';
  }
  if (expected === 'int') {
    return 'integer_required';
  }
  return expected === 'number' ? 'number_required' : 'type_invalid';
}

function classifyIssue(issue: Issue): [ErrorCode, ErrorDetails?] {
  switch (issue.code) {
    case 'custom':
      return [issue.params?.errorCode ?? 'value_invalid', issue.params];
    case 'invalid_type':
      return [
        classifyTypeIssue(issue.input, issue.expected),
        {expected: issue.expected},
      ];
    case 'invalid_format':
      return ['type_invalid', {expected: issue.format}];
    case 'too_small':
      return [
        issue.origin === 'string' ? 'text_too_short' : 'number_too_small',
        {min: issue.minimum},
      ];
    case 'too_big':
      return [
        issue.origin === 'string' ? 'text_too_long' : 'number_too_large',
        {max: issue.maximum},
      ];
    default:
      return ['value_invalid'];
  }
}

/** Formats schema violations for forms and for the server. A refinement names its text with `params.errorCode`. */
export function createErrorMap(language: Language): (issue: Issue) => string {
  return issue => {
    const [code, details] = classifyIssue(issue);
    return formatErrorReason(code, language, details);
  };
}
