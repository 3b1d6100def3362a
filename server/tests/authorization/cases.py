"""The input of each row of the matrices.

A row is named after an `operationId` or a client event, with an optional `:variant`.
`$name` stands for that id of the scenario.
"""

DEFAULT_PATH_IDS = {
    "channelId": "$group",
    "itemId": "$song",
    "photoId": "$photo_0",
    "planId": "$plan",
    "pollId": "$poll",
    "userId": "$owner",
}

PATH_IDS = {
    "approveJoinRequest": {"userId": "$requester"},
    "declineJoinRequest": {"userId": "$requester"},
    "deleteMatch:member": {"userId": "$member"},
    "getChannel:direct": {"channelId": "$direct"},
    "listMessageChanges:direct": {"channelId": "$direct"},
    "listMessages:direct": {"channelId": "$direct"},
    "listPeopleMet": {"planId": "$past_plan"},
    "removePlanMember": {"userId": "$member"},
}

QUERY_STRINGS = {
    "listMessageChanges": "afterRevision=0",
    "listMessageChanges:direct": "afterRevision=0",
    "listMyPlans": "tab=joined",
    "listMyPlans:past": "tab=past",
}

NEW_PLAN = {
    "clientId": "$unused",
    "title": "Book club",
    "category": "other",
    "areaName": "Graça",
    "lat": 38.71,
    "lng": -9.13,
    "capacity": 6,
    "vibeMode": True,
}
REPORT = {"targetUserId": "$owner", "reason": "other"}

BODIES = {
    "addPhoto": {"mediaId": "$photo_upload"},
    "addPlaylistItem": {"title": "Another song", "url": "https://example.com/another"},
    "createAppeal": {"text": "Please look again."},
    "createBlock": {"userId": "$owner"},
    "createBlock:member": {"userId": "$member"},
    "createPlan": NEW_PLAN,
    "createPlan:copy": {**NEW_PLAN, "copiedPlanId": "$past_plan"},
    "createPlan:direct": {**NEW_PLAN, "directChannelId": "$direct"},
    "createReport": REPORT,
    "createReport:direct": {**REPORT, "messageId": "$direct_message"},
    "createReport:group": {**REPORT, "messageId": "$group_message"},
    "createSwipe": {"toId": "$owner", "action": "like"},
    "createSwipe:admirer": {"toId": "$admirer", "action": "like"},
    "redeemReceipt": {"receipt": "malformed"},
    "registerDevice": {"token": "push-token", "platform": "ios"},
    "reorderPhotos": {"photoIds": ["$photo_2", "$photo_1", "$photo_0"]},
    "requestEmailCode": {"email": "new@example.com"},
    "signInWithApple": {"identityToken": "malformed", "nonce": "nonce"},
    "signInWithEmail": {"email": "owner@example.com", "code": "000000"},
    "signInWithGoogle": {"identityToken": "malformed"},
    "submitVerification": {"selfieId": "$selfie_upload", "idDocumentId": "$id_document_upload"},
    "updateChannel": {"isMuted": True},
    "updateLocation": {"lat": 41.15, "lng": -8.61},
    "updateMe": {"bio": "Hello"},
    "updateNotificationPreferences": {"plans": False},
    "updatePlan": {"title": "Waffles"},
}

CLIENT_FRAMES = {
    "delete": {"messageId": "$group_message"},
    "message": {"channelId": "$group", "kind": "text", "text": "Hello"},
    "message:direct": {"channelId": "$direct", "kind": "text", "text": "Hello"},
    "message:photo": {"channelId": "$group", "kind": "photo", "mediaId": "$photo_upload"},
    "reaction": {"messageId": "$group_message", "emoji": "👍"},
    "reaction:direct": {"messageId": "$direct_message", "emoji": "👍"},
    "read": {"channelId": "$group", "sequence": 1},
    "read:direct": {"channelId": "$direct", "sequence": 1},
    "typing": {"channelId": "$group"},
    "typing:direct": {"channelId": "$direct"},
    "vote": {"pollId": "$poll", "optionIndex": 0},
}
