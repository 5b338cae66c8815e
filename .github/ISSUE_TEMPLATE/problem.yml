name: Report a problem
description: Something in Talakita is wrong or does not work.
labels: [bug]
body:
  - type: markdown
    attributes:
      value: >
        Other people can read this report. Do not attach a backup or CSV file,
        and hide mobile numbers and reference numbers in screenshots. Do not
        uninstall Talakita to fix a problem, because that deletes your records.
  - type: textarea
    id: steps
    attributes:
      label: What did you do?
      description: List the steps, with the wallet, type and amount if they matter.
    validations:
      required: true
  - type: textarea
    id: actual_result
    attributes:
      label: What happened?
      description: Include any message that the app showed.
    validations:
      required: true
  - type: textarea
    id: expected_result
    attributes:
      label: What did you expect?
      description: For a wrong fee or total, give the correct amount and your fee rule.
    validations:
      required: true
  - type: input
    id: app_version
    attributes:
      label: Talakita version
      placeholder: 1.0.0
    validations:
      required: true
  - type: input
    id: device
    attributes:
      label: Phone and system version
      placeholder: Samsung Galaxy A15, Android 14
    validations:
      required: true
